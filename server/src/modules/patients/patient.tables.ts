import type { Gender } from '@loquat/domain/patients/patient.api';
import type { Generated } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

export interface PatientTable extends ClinicRow {
  recordNumber: number;
  name: string;
  searchText: string;
  phone: string | null;
  gender: Gender;
  birthDate: string | null;
  allergies: Generated<string>;
  channelOpenId: string | null;
  createdAt: Instant;
  deletedAt: Instant | null;
}

export interface PatientTables {
  patients: PatientTable;
}
