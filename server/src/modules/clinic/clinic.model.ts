import type { Insertable, Updateable } from 'kysely';
import type { ClinicContext, DatabaseContext } from '../../shared/context';
import type { ClinicTable } from './clinic.tables';

// Every role reads every column of `clinics`: store secrets in other tables.

export function findClinic({ db }: DatabaseContext, id: string) {
  return db.selectFrom('clinics').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertClinic(
  { db, now }: DatabaseContext,
  clinic: Omit<Insertable<ClinicTable>, 'createdAt'>,
) {
  return db
    .insertInto('clinics')
    .values({ ...clinic, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateClinicRow({ db, clinic }: ClinicContext, changes: Updateable<ClinicTable>) {
  return (
    db
      .updateTable('clinics')
      // `id` keeps the SET clause valid when `changes` is empty.
      .set({ ...changes, id: clinic.id })
      .where('id', '=', clinic.id)
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}
