import type { Insertable, Updateable } from 'kysely';
import type { ClinicContext } from '../../shared/context';
import type { StorefrontServiceTable } from './storefront.tables';

const COLUMNS = ['id', 'clinicId', 'title', 'price', 'published'] as const;

export function selectServices({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('storefrontServices')
    .select(COLUMNS)
    .where('clinicId', '=', clinic.id)
    .where('deletedAt', 'is', null)
    .orderBy('position')
    .execute();
}

export function insertService(
  { db, clinic }: ClinicContext,
  service: Omit<Insertable<StorefrontServiceTable>, 'clinicId'>,
) {
  return db
    .insertInto('storefrontServices')
    .values({ ...service, clinicId: clinic.id })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateServiceRow(
  { db, clinic }: ClinicContext,
  changes: Updateable<StorefrontServiceTable> & { id: string },
) {
  return db
    .updateTable('storefrontServices')
    .set(changes)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', changes.id)
    .where('deletedAt', 'is', null)
    .returning(COLUMNS)
    .executeTakeFirst();
}
