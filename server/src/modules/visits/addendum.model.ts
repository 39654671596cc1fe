import type { Addendum } from '@loquat/domain/visits/visit.api';
import { matchesAnyId } from '../../db/queries';
import type { ClinicContext, StaffContext } from '../../shared/context';

export function selectAddenda({ db, clinic }: ClinicContext, visitIds: readonly string[]) {
  return db
    .selectFrom('visitAddenda as addendum')
    .innerJoin('staff', 'staff.id', 'addendum.staffId')
    .select(['addendum.id', 'visitId', 'text', 'source', 'createdAt', 'staff.name as authorName'])
    .where('addendum.clinicId', '=', clinic.id)
    .where(matchesAnyId('visitId', visitIds))
    .orderBy('createdAt')
    .execute();
}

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
