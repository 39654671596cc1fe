import type { Visit } from '@loquat/domain/visits/visit.api';
import type { Generated } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

export interface VisitTable extends ClinicRow {
  patientId: string;
  doctorId: string;
  ticketId: string;
  complaint: Generated<string>;
  diagnosis: Generated<string>;
  notes: Generated<string>;
  status: Generated<Visit['status']>;
  createdAt: Instant;
  closedAt: Instant | null;
}

interface VisitChargeTable extends ClinicRow {
  visitId: string;
  position: number;
  serviceId: string;
  title: string;
  price: string;
  qty: string;
  amount: string;
}

export interface VisitTables {
  visits: VisitTable;
  visitCharges: VisitChargeTable;
}
