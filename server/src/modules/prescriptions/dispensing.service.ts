import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type {
  prescriptionApi,
  PrescriptionRecord,
} from '@loquat/domain/prescriptions/prescription.api';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { deductStock } from '../pharmacy/allocation.service';
import { lockItems, updateItemRow } from '../pharmacy/item.model';
import { insertStockMoves, selectDispensedPicks } from '../pharmacy/stockMove.model';
import { findPrescription } from './prescription.model';
import { updatePrescriptionInStatus } from './prescriptionWrite.model';

function serializePicks(picks: readonly { batchId: string; qty: string }[]): string {
  return picks
    .map(({ batchId, qty }) => `${batchId}:${qty}`)
    .sort()
    .join();
}

async function lockPrescriptionItems(context: StaffContext, id: string) {
  // Lines are immutable, so they can be read before the locks are held.
  const prescription = requireFound(await findPrescription(context, id));
  const itemIds = prescription.lines.map((line) => line.itemId);
  return { prescription, items: await lockItems(context, itemIds) };
}

export async function fillPrescription(
  context: StaffContext,
  { id, picks: shownPicks }: ParsedInput<typeof prescriptionApi.dispense>,
): Promise<PrescriptionRecord> {
  const { prescription } = await lockPrescriptionItems(context, id);

  const changes = { status: 'dispensed', dispensedAt: context.now.toISOString() } as const;
  const wasPending = await updatePrescriptionInStatus(context, id, 'pending', changes);
  if (!wasPending) throw new DomainError('PRESCRIPTION_NOT_PENDING');

  const picks = await deductStock(context, prescription.lines, { type: 'dispense', refId: id });
  if (shownPicks && serializePicks(shownPicks) !== serializePicks(picks)) {
    throw new DomainError('PICK_LIST_CHANGED');
  }
  return { ...prescription, ...changes };
}

export async function undoDispense(
  context: StaffContext,
  { id, reason }: ParsedInput<typeof prescriptionApi.undoDispense>,
): Promise<PrescriptionRecord> {
  const { prescription, items } = await lockPrescriptionItems(context, id);
  const { dispensedAt } = prescription;
  const dispensedOn = dispensedAt && getClinicDay(dispensedAt, context.clinic.timeZone);
  if (dispensedOn !== context.today) throw new DomainError('UNDO_NOT_POSSIBLE');

  const changes = { status: 'pending', dispensedAt: null } as const;
  const wasDispensed = await updatePrescriptionInStatus(context, id, 'dispensed', changes);
  if (!wasDispensed) throw new DomainError('UNDO_NOT_POSSIBLE');

  const picks = await selectDispensedPicks(context, id);
  await insertStockMoves(
    context,
    picks.map((pick) => ({ ...pick, type: 'undo', refId: id, reason })),
  );
  for (const item of items.filter(({ deletedAt }) => deletedAt)) {
    await updateItemRow(context, item.id, { deletedAt: null });
  }
  return { ...prescription, ...changes };
}
