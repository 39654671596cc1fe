import type { Generated } from 'kysely';
import type { ClinicRow } from '../../db/columns';

export interface FollowUpTable extends ClinicRow {
  patientId: string;
  visitId: string | null;
  due: string;
  status: Generated<'due' | 'done' | 'cancelled'>;
  note: Generated<string>;
}

export interface FollowUpTables {
  followUps: FollowUpTable;
}
