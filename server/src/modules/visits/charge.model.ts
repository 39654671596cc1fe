import type { Charge } from '@loquat/domain/visits/visit.api';
import { insertRows } from '../../db/bulkInsert';
import { compileClinicQuery, type Placeholder } from '../../db/compileOnce';
import { matchesAnyId } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';

export const selectCharges = compileClinicQuery(
  ({ db, clinic }, visitIds: Placeholder<readonly string[]>) =>
    db
      .selectFrom('visitCharges')
      .select(['visitId', 'serviceId', 'title', 'price', 'qty', 'amount'])
      .where('clinicId', '=', clinic.id)
      .where(matchesAnyId('visitId', visitIds))
      .orderBy('position'),
);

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
  await insertRows(db, 'visitCharges', rows);
}
