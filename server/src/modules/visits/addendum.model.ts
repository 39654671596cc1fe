import type { Addendum } from '@loquat/domain/visits/visit.api';
import { compileClinicQuery, type Placeholder } from '../../db/compileOnce';
import { matchesAnyId } from '../../db/queries';
import type { StaffContext } from '../../shared/context';

export const selectAddenda = compileClinicQuery(
  ({ db, clinic }, visitIds: Placeholder<readonly string[]>) =>
    db
      .selectFrom('visitAddenda as addendum')
      .innerJoin('staff', 'staff.id', 'addendum.staffId')
      .select(['addendum.id', 'visitId', 'text', 'source', 'createdAt', 'staff.name as authorName'])
      .where('addendum.clinicId', '=', clinic.id)
      .where(matchesAnyId('visitId', visitIds))
      .orderBy('createdAt'),
);

export async function insertAddendum(
  { db, clinic, staff, now }: StaffContext,
  addendum: Pick<Addendum, 'text' | 'source'> & { visitId: string },
): Promise<Addendum> {
  const row = await db
    .insertInto('visitAddenda')
    .values({ ...addendum, clinicId: clinic.id, staffId: staff.id, createdAt: now })
    .returning(['id', 'text', 'source', 'createdAt'])
    .executeTakeFirstOrThrow();
  return { ...row, authorName: staff.name };
}
