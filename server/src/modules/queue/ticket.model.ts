import { sql, type Insertable, type UpdateObject } from 'kysely';
import { compileClinicQuery, type QueryContext } from '../../db/compileOnce';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import type { TicketTable } from './queue.tables';

export const LAST_POSITION = sql<number>`default`;

function buildTicketQuery({ db, clinic }: QueryContext) {
  return db
    .selectFrom('tickets')
    .leftJoin('visits', 'visits.ticketId', 'tickets.id')
    .select((eb) => [
      'tickets.id',
      'tickets.clinicId',
      'tickets.appointmentId',
      'tickets.patientId',
      'tickets.doctorId',
      'tickets.date',
      'tickets.number',
      'tickets.status',
      'tickets.createdAt',
      'tickets.calledAt',
      'visits.id as visitId',
      'visits.createdAt as visitStartedAt',
      'visits.closedAt as visitClosedAt',
      sql<string | null>`(select to_char(start at time zone ${clinic.timeZone}, 'HH24:MI')
        from appointments where id = tickets.appointment_id)`.as('bookedTime'),
      embedPatientSummary(eb.ref('tickets.patientId')),
    ])
    .where('tickets.clinicId', '=', clinic.id);
}

export const selectBoardTickets = compileClinicQuery((context) =>
  buildTicketQuery(context)
    .where((eb) =>
      eb('tickets.date', '=', context.today).or('tickets.status', '=', sql.lit('in_consult')),
    )
    .orderBy('tickets.position'),
);

export function findTicket(context: ClinicContext, id: string) {
  return buildTicketQuery(context).where('tickets.id', '=', id).executeTakeFirst();
}

export function findActiveTicket(context: ClinicContext, patientId: string, doctorId: string) {
  return buildTicketQuery(context)
    .where('tickets.patientId', '=', patientId)
    .where('tickets.doctorId', '=', doctorId)
    .where('tickets.date', '=', context.today)
    .where('tickets.status', 'in', ['waiting', 'called', 'in_consult'])
    .executeTakeFirst();
}

export function lockTicket({ db, clinic }: ClinicContext, id: string) {
  return db
    .selectFrom('tickets')
    .selectAll()
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Skips locked rows, so that concurrent callers get different tickets. */
export function lockNextWaitingTicket({ db, clinic, today }: ClinicContext, doctorId: string) {
  return db
    .selectFrom('tickets')
    .select('id')
    .where('clinicId', '=', clinic.id)
    .where('date', '=', today)
    .where('doctorId', '=', doctorId)
    .where('status', '=', 'waiting')
    .orderBy('position')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export function insertTicket(
  { db, clinic, now, today }: ClinicContext,
  ticket: Omit<Insertable<TicketTable>, 'clinicId' | 'date' | 'createdAt'>,
) {
  return db
    .insertInto('tickets')
    .values({ ...ticket, clinicId: clinic.id, date: today, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateTicketRow(
  { db, clinic }: ClinicContext,
  id: string,
  changes: UpdateObject<Tables, 'tickets'>,
): Promise<void> {
  await db
    .updateTable('tickets')
    .set(changes)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .execute();
}
