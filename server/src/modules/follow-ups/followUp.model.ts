import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import { sql, type Insertable, type UpdateObject } from 'kysely';
import { fetchPage } from '../../db/paging';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import type { FollowUpTable } from './followUp.tables';

const DUE_DAY_OPERATORS = { due: '<=', overdue: '<', today: '=', upcoming: '>' } as const;

function buildFollowUpQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('followUps')
    .leftJoin('staff', 'staff.id', 'followUps.doctorId')
    .selectAll('followUps')
    .select((eb) => [
      'staff.name as doctorName',
      embedPatientSummary(eb.ref('followUps.patientId')),
    ])
    .where('followUps.clinicId', '=', clinic.id);
}

export function selectFollowUps(
  context: ClinicContext,
  input: ParsedInput<typeof followUpApi.list>,
) {
  let query = buildFollowUpQuery(context);
  if (input.patientId) query = query.where('patientId', '=', input.patientId);
  if (input.doctorId) query = query.where('doctorId', '=', input.doctorId);
  query = input.group
    ? query
        .where('status', '=', sql.lit('due'))
        .where('due', DUE_DAY_OPERATORS[input.group], context.today)
    : query.orderBy('closedAt', (order) => order.desc().nullsFirst());
  return fetchPage(query.orderBy('due').orderBy('followUps.id'), input);
}

export function findFollowUp(context: ClinicContext, id: string) {
  return buildFollowUpQuery(context).where('followUps.id', '=', id).executeTakeFirst();
}

export function insertFollowUp(
  { db, clinic }: ClinicContext,
  followUp: Omit<Insertable<FollowUpTable>, 'clinicId'>,
) {
  return db
    .insertInto('followUps')
    .values({ ...followUp, clinicId: clinic.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Returns false if the follow-up is closed. Of two concurrent completions, one succeeds. */
export async function updateOpenFollowUpRow(
  { db, clinic }: ClinicContext,
  id: string,
  changes: UpdateObject<Tables, 'followUps'>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('followUps')
    .set(changes)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .where('status', '=', 'due')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
