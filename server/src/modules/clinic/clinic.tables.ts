import type { Generated } from 'kysely';
import type { Instant } from '../../db/columns';

export interface ClinicTable {
  id: Generated<string>;
  name: string;
  province: string;
  city: string;
  address: Generated<string>;
  lat: number | null;
  lng: number | null;
  timeZone: string;
  currency: Generated<string>;
  templateId: Generated<string>;
  lowStockWarn: Generated<boolean>;
  expiryWarnDays: Generated<number>;
  defaultReorderLevel: Generated<string>;
  createdAt: Instant;
}

export interface ClinicTables {
  clinics: ClinicTable;
}
