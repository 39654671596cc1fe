import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type {
  prescriptionApi,
  PrescriptionRecord,
} from '@loquat/domain/prescriptions/prescription.api';
import { awaitPipelined } from '../../db/transaction';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { deductStock, planAllocations } from '../pharmacy/allocation.service';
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

/** Lines are immutable, so they can be read before the locks are held. */
function lockPrescriptionItems(context: StaffContext, { lines }: PrescriptionRecord) {
  return lockItems(
    context,
    lines.map((line) => line.itemId),
  );
}

export async function fillPrescription(
  context: StaffContext,
  { id, picks: shownPicks }: ParsedInput<typeof prescriptionApi.dispense>,
): Promise<PrescriptionRecord> {
  const prescription = requireFound(await findPrescription(context, id));

  const changes = { status: 'dispensed', dispensedAt: context.now.toISOString() } as const;
  const [items, allocations, wasPending] = await awaitPipelined([
    lockPrescriptionItems(context, prescription),
    planAllocations(context, prescription.lines),
    updatePrescriptionInStatus(context, id, 'pending', changes),
  ]);
  if (!wasPending) throw new DomainError('PRESCRIPTION_NOT_PENDING');

  const picks = await deductStock(context, allocations, items, { type: 'dispense', refId: id });
  if (shownPicks && serializePicks(shownPicks) !== serializePicks(picks)) {
    throw new DomainError('PICK_LIST_CHANGED');
  }
  return { ...prescription, ...changes };
}

export async function undoDispense(
  context: StaffContext,
  { id, reason }: ParsedInput<typeof prescriptionApi.undoDispense>,
): Promise<PrescriptionRecord> {
  const prescription = requireFound(await findPrescription(context, id));
  const items = await lockPrescriptionItems(context, prescription);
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
