import type { Charge } from '@loquat/domain/visits/visit.api';
import { buildBulkInsert } from '../../db/bulkInsert';
import { matchesAnyId } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';

export function selectCharges({ db, clinic }: ClinicContext, visitIds: readonly string[]) {
  return db
    .selectFrom('visitCharges')
    .select(['visitId', 'serviceId', 'title', 'price', 'qty', 'amount'])
    .where('clinicId', '=', clinic.id)
    .where(matchesAnyId('visitId', visitIds))
    .orderBy('position')
    .execute();
}

export async function insertCharges(
  { db, clinic }: ClinicContext,
  visitId: string,
  charges: Charge[],
): Promise<void> {
  const rows = charges.map((charge, position) => ({
    ...charge,
    position,
    visitId,
    clinicId: clinic.id,
  }));
  await buildBulkInsert(db, 'visitCharges', rows).execute();
}
