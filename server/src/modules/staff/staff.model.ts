import type { Insertable, Updateable } from 'kysely';
import type { ClinicContext, DatabaseContext, UserContext } from '../../shared/context';
import type { StaffTable } from './staff.tables';

export const STAFF_COLUMNS = [
  'id',
  'clinicId',
  'userId',
  'name',
  'phone',
  'role',
  'extraRoles',
  'active',
] as const;

export function buildStaffQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('staff')
    .select(STAFF_COLUMNS)
    .where('clinicId', '=', clinic.id)
    .orderBy('position');
}

export function selectStaff(context: ClinicContext) {
  return buildStaffQuery(context).execute();
}

export function findStaff(context: ClinicContext, id: string) {
  return buildStaffQuery(context).where('id', '=', id).executeTakeFirst();
}

export function lockAllStaff(context: ClinicContext) {
  return buildStaffQuery(context).forNoKeyUpdate().execute();
}

export function insertStaff(
  { db, clinic }: ClinicContext,
  staff: Omit<Insertable<StaffTable>, 'clinicId'>,
) {
  return db
    .insertInto('staff')
    .values({ ...staff, clinicId: clinic.id })
    .returning(STAFF_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateStaffRow(
  { db, clinic }: ClinicContext,
  changes: Updateable<StaffTable> & { id: string },
) {
  return db
    .updateTable('staff')
    .set(changes)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', changes.id)
    .returning(STAFF_COLUMNS)
    .executeTakeFirst();
}

export function selectInvites({ db }: DatabaseContext, phone: string) {
  return db
    .selectFrom('staff')
    .innerJoin('clinics', 'clinics.id', 'staff.clinicId')
    .select([
      ...STAFF_COLUMNS.map((column) => `staff.${column}` as const),
      'clinics.name as clinicName',
    ])
    .where('staff.phone', '=', phone)
    .where('staff.userId', 'is', null)
    .where('staff.active', '=', true)
    .orderBy('staff.position')
    .execute();
}

export function linkInviteToUser({ db, user }: UserContext, staffId: string) {
  return db
    .updateTable('staff')
    .set({ userId: user.id })
    .where('id', '=', staffId)
    .where('phone', '=', user.phone)
    .where('active', '=', true)
    .returning(STAFF_COLUMNS)
    .executeTakeFirst();
}
