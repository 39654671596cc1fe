import type { BatchChange } from '@loquat/domain/pharmacy/batch.api';
import type { ClinicContext, StaffContext } from '../../shared/context';

export function selectBatchChanges({ db, clinic }: ClinicContext, batchId: string) {
  return db
    .selectFrom('batchChanges as change')
    .innerJoin('staff', 'staff.id', 'change.staffId')
    .select(['change.id', 'at', 'reason', 'before', 'after', 'staff.name as staffName'])
    .where('change.clinicId', '=', clinic.id)
    .where('batchId', '=', batchId)
    .orderBy('at', 'desc')
    .execute();
}

export async function insertBatchChange(
  { db, clinic, staff, now }: StaffContext,
  batchId: string,
  { reason, before, after }: Pick<BatchChange, 'reason' | 'before' | 'after'>,
): Promise<void> {
  await db
    .insertInto('batchChanges')
    .values({
      clinicId: clinic.id,
      batchId,
      staffId: staff.id,
      at: now,
      reason,
      before: JSON.stringify(before),
      after: JSON.stringify(after),
    })
    .execute();
}
