import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { visitApi } from '@loquat/domain/visits/visit.api';
import type { Insertable, Updateable } from 'kysely';
import { fetchPage } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import type { VisitTable } from './visit.tables';

/** Selects no part of the medical record, so every role may read the result. */
export function buildVisitHeaderQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('visits')
    .innerJoin('tickets', 'tickets.id', 'visits.ticketId')
    .innerJoin('staff', 'staff.id', 'visits.doctorId')
    .select((eb) => [
      'visits.id',
      'visits.clinicId',
      'visits.patientId',
      'visits.doctorId',
      'visits.ticketId',
      'visits.status',
      'visits.createdAt',
      'visits.closedAt',
      'tickets.date',
      'tickets.number as ticketNumber',
      'staff.name as doctorName',
      embedPatientSummary(eb.ref('visits.patientId')),
    ])
    .where('visits.clinicId', '=', clinic.id)
    .orderBy('visits.createdAt', 'desc')
    .orderBy('visits.id');
}

function buildVisitQuery(context: ClinicContext) {
  return buildVisitHeaderQuery(context).select([
    'complaint',
    'diagnosis',
    'notes',
    'fields',
    'vitals',
  ]);
}

export function selectVisits(context: ClinicContext, input: ParsedInput<typeof visitApi.list>) {
  let query = buildVisitQuery(context);
  if (input.patientId) query = query.where('visits.patientId', '=', input.patientId);
  return fetchPage(query, input);
}

export function findVisit(context: ClinicContext, id: string) {
  return buildVisitQuery(context).where('visits.id', '=', id).executeTakeFirst();
}

export function lockVisit(context: ClinicContext, id: string) {
  return buildVisitQuery(context)
    .where('visits.id', '=', id)
    .forNoKeyUpdate('visits')
    .executeTakeFirst();
}

/** Counts the patient's visits up to and including this one. */
export async function countVisitsUpTo(
  { db, clinic }: ClinicContext,
  { patientId, createdAt }: { patientId: string; createdAt: string },
): Promise<number> {
  const { visitCount } = await db
    .selectFrom('visits')
    .select((eb) => eb.fn.countAll<number>().as('visitCount'))
    .where('clinicId', '=', clinic.id)
    .where('patientId', '=', patientId)
    .where('createdAt', '<=', createdAt)
    .executeTakeFirstOrThrow();
  return visitCount;
}

export function insertVisit(
  { db, clinic, now }: ClinicContext,
  visit: Omit<Insertable<VisitTable>, 'clinicId' | 'createdAt'>,
) {
  return db
    .insertInto('visits')
    .values({ ...visit, clinicId: clinic.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateVisitRow(
  { db, clinic }: ClinicContext,
  id: string,
  changes: Updateable<VisitTable>,
): Promise<void> {
  await db
    .updateTable('visits')
    .set(changes)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .execute();
}

export async function deleteVisitRow({ db, clinic }: ClinicContext, id: string): Promise<void> {
  await db.deleteFrom('visits').where('clinicId', '=', clinic.id).where('id', '=', id).execute();
}
