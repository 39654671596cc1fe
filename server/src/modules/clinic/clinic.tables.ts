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
  channelEnabled: Generated<boolean>;
  createdAt: Instant;
}

export const KEY_PURPOSES = ['display', 'bookingLink', 'webhook'] as const;
export type KeyPurpose = (typeof KEY_PURPOSES)[number];

export interface ClinicTables {
  clinicKeys: { clinicId: string; purpose: KeyPurpose; secret: string; keyIssuedAt: Instant };
  clinics: ClinicTable;
}
