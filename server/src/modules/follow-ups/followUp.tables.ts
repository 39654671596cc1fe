import type { Generated } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

export interface FollowUpTable extends ClinicRow {
  patientId: string;
  visitId: string | null;
  due: string;
  status: Generated<'due' | 'done' | 'cancelled'>;
  note: Generated<string>;
  doctorId: string | null;
  outcome: Generated<string>;
  repeatDays: number | null;
  noAnswerCount: Generated<number>;
  lastNoAnswerAt: Instant | null;
  closedAt: Instant | null;
}

export interface FollowUpTables {
  followUps: FollowUpTable;
}
