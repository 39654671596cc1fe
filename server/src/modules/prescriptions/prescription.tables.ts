import type {
  PrescriptionLine,
  PrescriptionStatus,
  PrescriptionType,
} from '@loquat/domain/prescriptions/prescription.schema';
import type { Generated, GeneratedAlways } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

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
}

export interface PrescriptionTables {
  prescriptions: PrescriptionTable;
  prescriptionLines: PrescriptionLine & { clinicId: string; position: number };
}
