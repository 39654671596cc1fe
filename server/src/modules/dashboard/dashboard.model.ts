import { toClinicInstant } from '@loquat/domain/clinic/clinicDay';
import type { WorkCounts } from '@loquat/domain/dashboard/dashboard.api';
import { sql } from 'kysely';
import type { ClinicContext } from '../../shared/context';

export function selectWorkCounts({ db, clinic, today }: ClinicContext): Promise<WorkCounts> {
  const dayStart = toClinicInstant(today, '00:00', clinic.timeZone);
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from prescriptions
        where clinic_id = ${clinic.id} and dispensed_at >= ${dayStart})`.as('dispensedToday'),
      sql<number>`(select count(*) from tickets
        where clinic_id = ${clinic.id} and date = ${today} and status = 'waiting')`.as(
        'waitingTickets',
      ),
      sql<number>`(select count(*) from prescriptions
        where clinic_id = ${clinic.id} and status = 'pending')`.as('pendingPrescriptions'),
      sql<number>`(select count(*) from appointments
        where clinic_id = ${clinic.id} and status = 'requested')`.as('requestedAppointments'),
      sql<number>`(select count(*) from follow_ups
        where clinic_id = ${clinic.id} and status = 'due' and due <= ${today})`.as('dueFollowUps'),
    ])
    .executeTakeFirstOrThrow();
}
