import type {
  PrescriptionDetail,
  PrescriptionRecord,
} from '@loquat/domain/prescriptions/prescription.api';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { deductStock, planAllocations } from '../pharmacy/allocation.service';
import { lockItems } from '../pharmacy/item.model';
import { findPrescription, updatePendingPrescription } from './prescription.model';

export async function getPrescriptionDetail(
  context: StaffContext,
  { id }: { id: string },
): Promise<PrescriptionDetail> {
  const prescription = requireFound(await findPrescription(context, id));
  const allocations =
    prescription.status === 'pending' ? await planAllocations(context, prescription.lines) : [];
  return { ...prescription, allocations };
}

export async function fillPrescription(
  context: StaffContext,
  { id }: { id: string },
): Promise<PrescriptionRecord> {
  // Lines are immutable, so they can be read before the locks are held.
  const prescription = requireFound(await findPrescription(context, id));
  const itemIds = prescription.lines.map((line) => line.itemId);
  await lockItems(context, itemIds);

  const changes = { status: 'dispensed', dispensedAt: context.now.toISOString() } as const;
  const wasPending = await updatePendingPrescription(context, id, changes);
  if (!wasPending) throw new DomainError('PRESCRIPTION_NOT_PENDING');

  await deductStock(context, prescription.lines, { type: 'dispense', refId: id });
  return { ...prescription, ...changes };
}
