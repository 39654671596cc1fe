import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Visit, visitApi } from '@loquat/domain/visits/visit.api';
import type { Insertable } from 'kysely';
import { compileClinicQuery, type Placeholder, type QueryContext } from '../../db/compileOnce';
import { fetchPage } from '../../db/paging';
import type { ClinicContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import type { VisitTable } from './visit.tables';

/** Selects no part of the medical record, so every role may read the result. */
export function buildVisitHeaderQuery({ db, clinic }: QueryContext) {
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

function buildVisitQuery(context: QueryContext) {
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

const selectVisitById = compileClinicQuery((context, id: Placeholder<string>) =>
  buildVisitQuery(context).where('visits.id', '=', id),
);

export async function findVisit(context: ClinicContext, id: string) {
  return (await selectVisitById(context, id))[0];
}

const lockVisitById = compileClinicQuery((context, id: Placeholder<string>) =>
  buildVisitQuery(context).where('visits.id', '=', id).forNoKeyUpdate('visits'),
);

export async function lockVisit(context: ClinicContext, id: string) {
  return (await lockVisitById(context, id))[0];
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

const closeVisitRow = compileClinicQuery<
  [
    id: string,
    closedAt: string,
    complaint: string,
    diagnosis: string,
    notes: string,
    fieldsJson: string,
    vitalsJson: string,
  ],
  unknown
>(({ db, clinic }, id, closedAt, complaint, diagnosis, notes, fields, vitals) =>
  db
    .with('closed', (query) =>
      query
        .updateTable('visits')
        .set({ status: 'closed', closedAt, complaint, diagnosis, notes, fields, vitals })
        .where('clinicId', '=', clinic.id)
        .where('id', '=', id)
        .returning('ticketId'),
    )
    .updateTable('tickets')
    .set({ status: 'done' })
    .where('id', '=', (eb) => eb.selectFrom('closed').select('ticketId')),
);

/** Stores the final record, closes the visit and marks its ticket done. */
export async function closeVisit(
  context: ClinicContext,
  {
    id,
    complaint = '',
    diagnosis = '',
    notes = '',
    fields = {},
    vitals = {},
  }: { id: string } & Partial<
    Pick<Visit, 'complaint' | 'diagnosis' | 'notes' | 'fields' | 'vitals'>
  >,
): Promise<void> {
  await closeVisitRow(
    context,
    id,
    context.now.toISOString(),
    complaint,
    diagnosis,
    notes,
    JSON.stringify(fields),
    JSON.stringify(vitals),
  );
}

export async function deleteVisitRow({ db, clinic }: ClinicContext, id: string): Promise<void> {
  await db.deleteFrom('visits').where('clinicId', '=', clinic.id).where('id', '=', id).execute();
}
