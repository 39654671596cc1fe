import type { FormulaPrescription } from '@loquat/domain/prescriptions/formula.api';
import type {
  Prescription,
  PrescriptionLine,
  PrescriptionStatus,
  PrescriptionType,
} from '@loquat/domain/prescriptions/prescription.schema';
import type { Generated, GeneratedAlways } from 'kysely';
import type { ClinicRow, Instant, Json } from '../../db/columns';

export interface PrescriptionTable extends ClinicRow {
  visitId: string;
  position: GeneratedAlways<number>;
  type: PrescriptionType;
  packets: number;
  usage: string;
  status: Generated<PrescriptionStatus>;
  total: string;
  createdAt: Instant;
  dispensedAt: Instant | null;
  cancellation: Json<Prescription['cancellation']>;
  sentBack: Generated<boolean>;
  warnings: Json<Prescription['warnings']>;
}

export interface PrescriptionTables {
  formulas: ClinicRow & {
    doctorId: string;
    name: string;
    searchText: string;
    prescription: Json<FormulaPrescription>;
  };
  prescriptions: PrescriptionTable;
  prescriptionLines: PrescriptionLine & { clinicId: string; position: number };
}
