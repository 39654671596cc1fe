import type { Generated } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

export interface AppointmentTable extends ClinicRow {
  patientId: string;
  doctorId: string;
  start: Instant;
  end: Instant;
  source: 'channel' | 'storefront' | 'desk';
  reason: Generated<string>;
  status: 'requested' | 'confirmed' | 'arrived' | 'cancelled' | 'no_show';
  createdAt: Instant;
}

export interface AppointmentTables {
  appointments: AppointmentTable;
}
