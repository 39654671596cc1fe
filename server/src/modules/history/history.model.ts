import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { historyApi } from '@loquat/domain/history/history.api';
import { mapKeys } from 'es-toolkit';
import { sql } from 'kysely';
import { fetchPage } from '../../db/paging';
import { toPropertyName } from '../../db/rows';
import type { ClinicContext } from '../../shared/context';

/** The trigger stores values under their column names. */
function toFieldValues(columnValues: Record<string, unknown>) {
  return mapKeys(columnValues, (_value, column) => toPropertyName(column));
}

export async function selectHistory(
  { db, clinic }: ClinicContext,
  { entity, patientId, ...page }: ParsedInput<typeof historyApi.list>,
) {
  let query = db
    .selectFrom('history')
    .leftJoin('staff as actor', 'actor.id', 'history.actorId')
    .leftJoin('staff', 'staff.id', 'history.subjectId')
    .leftJoin('patients', 'patients.id', 'history.subjectId')
    .select(['history.id', 'entity', 'at', 'before', 'after', 'actor.name as actorName'])
    .select((eb) => eb.fn.coalesce('patients.name', 'staff.name').as('subjectName'))
    .where('history.clinicId', '=', clinic.id)
    .orderBy('history.id', 'desc');
  // A literal lets the reused plan take the partial index of the rare entities.
  if (entity) query = query.where('entity', '=', sql.lit(entity));
  if (patientId) {
    // History is append-only, so a merged duplicate's rows keep the duplicate's id.
    query = query.where(sql<boolean>`subject_id = any(array(
      select id from patients where id = ${patientId} or merged_into_id = ${patientId}))`);
  }
  const { items, nextCursor } = await fetchPage(query, page);
  const entries = items.map(({ before, after, ...entry }) => ({
    ...entry,
    before: before && toFieldValues(before),
    after: toFieldValues(after),
  }));
  return { items: entries, nextCursor };
}
