import type { Role } from '@loquat/domain/staff/permissions';
import type { Generated } from 'kysely';
import type { ClinicRow } from '../../db/columns';

export interface StaffTable extends ClinicRow {
  userId: string | null;
  name: string;
  phone: string;
  role: Role;
  extraRoles: Generated<Role[]>;
  active: Generated<boolean>;
  position: Generated<number>;
}

export interface StaffTables {
  staff: StaffTable;
}
