import type { Appointment } from '@loquat/domain/appointments/appointment.api';
import type { Schedule } from '@loquat/domain/appointments/schedule';
import type { Generated } from 'kysely';
import type { ClinicRow, Instant, Json } from '../../db/columns';

export interface AppointmentTable extends ClinicRow {
  patientId: string;
  doctorId: string;
  start: Instant;
  end: Instant;
  source: Appointment['source'];
  reason: Generated<string>;
  status: Appointment['status'];
  /** False for an arrival outside the booked slot, which others may then take. */
  holdsSlot: Generated<boolean>;
  /** The secret of the patient's private status link. */
  statusToken: string | null;
  webhookId: string | null;
  createdAt: Instant;
}

export interface AppointmentTables {
  appointments: AppointmentTable;
  doctorSchedules: {
    clinicId: string;
    doctorId: string;
    weeklyHours: Json<Schedule['weeklyHours']>;
    slotMinutes: number;
    daysOff: Json<Schedule['daysOff']>;
    isPublic: boolean;
  };
}
