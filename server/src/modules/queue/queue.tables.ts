import type { TicketStatus } from '@loquat/domain/queue/ticket.api';
import type { Generated } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

export interface TicketTable extends ClinicRow {
  appointmentId: string | null;
  patientId: string;
  doctorId: string;
  date: string;
  number: number;
  /** Queue order. Setting it to DEFAULT moves the ticket to the end. */
  position: Generated<number>;
  status: Generated<TicketStatus>;
  createdAt: Instant;
  calledAt: Instant | null;
}

export interface QueueTables {
  tickets: TicketTable;
}
