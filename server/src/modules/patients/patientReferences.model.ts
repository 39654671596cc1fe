import type { DeletionImpact } from '@loquat/domain/patients/patient.api';
import { sql } from 'kysely';
import type { ClinicContext } from '../../shared/context';

/** Every table with a foreign key to `patients`. A test checks this against the catalogue. */
const PATIENT_REFERENCING_TABLES = [
  'appointments',
  'tickets',
  'visits',
  'followUps',
  'patientNotes',
];

const OPEN_WORK = {
  tickets: { openStatuses: ['waiting', 'called'], closedStatus: 'skipped' },
  appointments: { openStatuses: ['requested', 'confirmed'], closedStatus: 'cancelled' },
  followUps: { openStatuses: ['due'], closedStatus: 'cancelled' },
};
type OpenWorkTable = keyof typeof OPEN_WORK;

function buildOpenWorkFilter({ clinic, today }: ClinicContext, table: OpenWorkTable, id: string) {
  // Tickets of earlier days are off the board, whatever their status.
  const dayFilter = table === 'tickets' ? sql`and date = ${today}` : sql``;
  return sql`clinic_id = ${clinic.id} and patient_id = ${id}
    and status = any(${OPEN_WORK[table].openStatuses}::text[]) ${dayFilter}`;
}

export function countOpenWork(context: ClinicContext, id: string): Promise<DeletionImpact> {
  const countRows = <Table extends OpenWorkTable>(table: Table) =>
    sql<number>`(select count(*) from ${sql.table(table)}
      where ${buildOpenWorkFilter(context, table, id)})`.as(table);
  const visitFilter = sql`visits.clinic_id = ${context.clinic.id} and patient_id = ${id}`;
  return context.db
    .selectNoFrom([
      countRows('tickets'),
      countRows('appointments'),
      countRows('followUps'),
      sql<number>`(select count(*) from visits
        where ${visitFilter} and status = 'open')`.as('openVisits'),
      sql<number>`(select count(*) from prescriptions join visits on visits.id = visit_id
        where ${visitFilter} and prescriptions.status = 'pending')`.as('pendingPrescriptions'),
    ])
    .executeTakeFirstOrThrow();
}

export async function closeOpenWork(context: ClinicContext, id: string): Promise<void> {
  for (const table of Object.keys(OPEN_WORK) as OpenWorkTable[]) {
    const closedAt = table === 'followUps' ? sql`, closed_at = ${context.now}` : sql``;
    await sql`update ${sql.table(table)} set status = ${OPEN_WORK[table].closedStatus} ${closedAt}
      where ${buildOpenWorkFilter(context, table, id)}`.execute(context.db);
  }
}

export async function reassignPatientRows(
  { db, clinic }: ClinicContext,
  fromId: string,
  toId: string,
): Promise<void> {
  // A patient has one active ticket per doctor and day: keep the one that is furthest along.
  await sql`update tickets set status = 'skipped'
    where status <> 'in_consult' and id in (
      select id from (
        select id, row_number() over (
          partition by doctor_id, date order by status = 'in_consult' desc, position
        ) as priority
        from tickets
        where clinic_id = ${clinic.id} and patient_id in (${fromId}, ${toId})
          and status in ('waiting', 'called', 'in_consult')
      ) active_tickets where priority > 1
    )`.execute(db);

  for (const table of PATIENT_REFERENCING_TABLES) {
    await sql`update ${sql.table(table)} set patient_id = ${toId}
      where clinic_id = ${clinic.id} and patient_id = ${fromId}`.execute(db);
  }
  await db
    .updateTable('patients')
    .set({ mergedIntoId: toId })
    .where('clinicId', '=', clinic.id)
    .where('mergedIntoId', '=', fromId)
    .execute();
}
