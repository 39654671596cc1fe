import type { Appointment } from '@loquat/domain/appointments/appointment.api';
import { toInstantRange } from '@loquat/domain/clinic/clinicDay';
import type { PageInput } from '@loquat/domain/common/endpoint';
import { sql, type Expression, type Insertable, type Updateable } from 'kysely';
import { compileClinicQuery, type Placeholder, type QueryContext } from '../../db/compileOnce';
import { fetchPage } from '../../db/paging';
import type { ClinicContext, DatabaseContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import type { AppointmentTable } from './appointment.tables';

function buildAppointmentQuery({ db, clinic }: QueryContext, filter: Expression<boolean>) {
  // Sorted first, so that PostgreSQL sends rows while it looks up the later ones' patients.
  const sortedRows = db
    .selectFrom('appointments')
    .innerJoin('staff', (join) =>
      join.onRef('staff.id', '=', 'doctorId').on('staff.clinicId', '=', clinic.id),
    )
    .selectAll('appointments')
    .select([
      'staff.name as doctorName',
      sql`start at time zone ${clinic.timeZone}`.as('localStart'),
    ])
    .where('appointments.clinicId', '=', clinic.id)
    .where(filter)
    .orderBy('start')
    .orderBy('appointments.id');
  return db
    .selectFrom(sortedRows.as('appointment'))
    .select(['id', 'clinicId', 'patientId', 'doctorId', 'doctorName', 'start', 'end'])
    .select((eb) => [
      'source',
      'reason',
      'status',
      sql<string>`local_start::date`.as('day'),
      sql<string>`to_char(local_start, 'HH24:MI')`.as('time'),
      embedPatientSummary(eb.ref('appointment.patientId')),
    ])
    .orderBy('start')
    .orderBy('id');
}

export const selectAppointments = compileClinicQuery(
  (context, start: Placeholder<string>, end: Placeholder<string>) =>
    buildAppointmentQuery(context, sql`start >= ${start} and start < ${end}`),
);

export function selectRequests(context: ClinicContext, page: PageInput) {
  return fetchPage(buildAppointmentQuery(context, sql`status = 'requested'`), page);
}

export function findAppointment(context: ClinicContext, id: string) {
  return buildAppointmentQuery(context, sql`appointments.id = ${id}`).executeTakeFirst();
}

export function lockAppointment({ db, clinic }: ClinicContext, id: string) {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findOnlineBooking(
  { db }: DatabaseContext,
  filter: { statusToken: string } | { clinicId: string; webhookId: string },
) {
  return db
    .selectFrom('appointments')
    .select(['id', 'clinicId', 'status', 'statusToken'])
    .where((eb) => eb.and(filter))
    .executeTakeFirst();
}

export function findTodaysBooking(
  { db, clinic, today }: ClinicContext,
  filter: Pick<Appointment, 'patientId' | 'doctorId'>,
  statuses: readonly Appointment['status'][],
) {
  const { start, end } = toInstantRange({ from: today, to: today }, clinic.timeZone);
  return db
    .selectFrom('appointments')
    .select('id')
    .where((eb) => eb.and({ ...filter, clinicId: clinic.id }))
    .where('status', 'in', statuses)
    .where('start', '>=', start)
    .where('start', '<', end)
    .orderBy('start')
    .executeTakeFirst();
}

export function findRecentRequest(
  { db, clinic }: ClinicContext,
  filter: Pick<Appointment, 'patientId' | 'doctorId' | 'start' | 'source'>,
  since: Date,
) {
  return db
    .selectFrom('appointments')
    .select(['id', 'status', 'statusToken'])
    .where((eb) => eb.and({ ...filter, clinicId: clinic.id, status: 'requested' }))
    .where('createdAt', '>=', since.toISOString())
    .executeTakeFirst();
}

export function selectSlotHolders(
  { db, clinic }: ClinicContext,
  doctorId: string,
  range: { start: string; end: string },
) {
  return db
    .selectFrom('appointments')
    .select(['id', 'start', 'end'])
    .where('clinicId', '=', clinic.id)
    .where('doctorId', '=', doctorId)
    .where(
      sql<boolean>`status in ('confirmed', 'arrived') and holds_slot
      and tstzrange(start, "end") && tstzrange(${range.start}, ${range.end})`,
    )
    .execute();
}

export function insertAppointment(
  { db, clinic, now }: ClinicContext,
  appointment: Omit<Insertable<AppointmentTable>, 'clinicId' | 'createdAt'>,
) {
  return db
    .insertInto('appointments')
    .values({ ...appointment, clinicId: clinic.id, createdAt: now })
    .returning(['id', 'status', 'statusToken'])
    .executeTakeFirstOrThrow();
}

function buildUpdateQuery({ db, clinic }: QueryContext, changes: Updateable<AppointmentTable>) {
  return db.updateTable('appointments').set(changes).where('clinicId', '=', clinic.id);
}

export async function updateAppointmentRow(
  context: ClinicContext,
  id: string,
  changes: Updateable<AppointmentTable>,
): Promise<void> {
  await buildUpdateQuery(context, changes).where('id', '=', id).execute();
}

export const markNoShows = compileClinicQuery((context, latestStart: Placeholder<string>) =>
  buildUpdateQuery(context, { status: 'no_show' })
    .where('status', '=', sql.lit('confirmed'))
    .where('start', '<=', latestStart)
    .returning('id'),
);
