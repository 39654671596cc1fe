import type { Generated } from 'kysely';
import type { ClinicRow, Instant } from '../../db/columns';

export interface StorefrontServiceTable extends ClinicRow {
  position: Generated<number>;
  title: string;
  price: string;
  published: Generated<boolean>;
  deletedAt: Instant | null;
}

export interface StorefrontTables {
  storefronts: {
    clinicId: string;
    introduction: Generated<string>;
    phone: string | null;
    published: Generated<boolean>;
  };
  storefrontServices: StorefrontServiceTable;
}
