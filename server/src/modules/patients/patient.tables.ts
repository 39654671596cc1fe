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
  birthDateEstimated: Generated<boolean>;
  address: Generated<string>;
  insuranceNumber: Generated<string>;
  version: Generated<number>;
  mergedIntoId: string | null;
  channelOpenId: string | null;
  createdAt: Instant;
  deletedAt: Instant | null;
}

export interface PatientTables {
  patients: PatientTable;
  patientNotes: ClinicRow & {
    position: Generated<number>;
    patientId: string;
    staffId: string;
    clientNoteId: string;
    text: string;
    createdAt: Instant;
  };
}
