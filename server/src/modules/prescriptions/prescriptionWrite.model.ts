import type {
  Cancellation,
  Prescription,
  PrescriptionStatus,
} from '@loquat/domain/prescriptions/prescription.schema';
import { sql, type Updateable } from 'kysely';
import { insertRows } from '../../db/bulkInsert';
import { awaitPipelined } from '../../db/transaction';
import type { ClinicContext } from '../../shared/context';
import type { PrescriptionTable } from './prescription.tables';

export async function insertPrescriptions(
  { db, clinic }: ClinicContext,
  prescriptions: Prescription[],
): Promise<void> {
  const rows = prescriptions.map(({ lines, cancellation, ...row }) => ({
    clinicId: clinic.id,
    ...row,
  }));
  const lineRows = prescriptions.flatMap(({ lines }) =>
    lines.map((line, position) => ({ position, clinicId: clinic.id, ...line })),
  );
  await awaitPipelined([
    insertRows(db, 'prescriptions', rows),
    insertRows(db, 'prescriptionLines', lineRows),
  ]);
}

function buildUpdateQuery({ db, clinic }: ClinicContext, changes: Updateable<PrescriptionTable>) {
  return db.updateTable('prescriptions').set(changes).where('clinicId', '=', clinic.id);
}

/** Returns false if the status differs. Of two concurrent calls, one succeeds. */
export async function updatePrescriptionInStatus(
  context: ClinicContext,
  id: string,
  expectedStatus: PrescriptionStatus,
  changes: Updateable<PrescriptionTable>,
): Promise<boolean> {
  const { numUpdatedRows } = await buildUpdateQuery(context, changes)
    .where('id', '=', id)
    .where('status', '=', expectedStatus)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns false if the prescription was not waiting for its doctor. */
export async function clearSentBack(context: ClinicContext, visitId: string, id: string) {
  const { numUpdatedRows } = await buildUpdateQuery(context, { sentBack: false })
    .where((eb) => eb.and({ id, visitId, sentBack: true }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

type CancellationScope = { id: string } | { patientId: string } | { itemId: string };

function buildScopeFilter(scope: CancellationScope) {
  if ('id' in scope) return sql<boolean>`id = ${scope.id}`;
  if ('patientId' in scope) {
    return sql<boolean>`visit_id in (select id from visits where patient_id = ${scope.patientId})`;
  }
  return sql<boolean>`exists (select from prescription_lines
    where prescription_id = prescriptions.id and item_id = ${scope.itemId})`;
}

/** Returns the number of prescriptions cancelled. */
export async function cancelPendingPrescriptions(
  context: ClinicContext,
  scope: CancellationScope,
  { sentBack, ...cancellation }: Cancellation & { sentBack: boolean },
): Promise<number> {
  const { numUpdatedRows } = await buildUpdateQuery(context, {
    status: 'cancelled',
    cancellation: JSON.stringify(cancellation),
    sentBack,
  })
    .where('status', '=', 'pending')
    .where(buildScopeFilter(scope))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
