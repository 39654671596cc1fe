import type { User } from '@loquat/domain/auth/auth.api';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { DatabaseContext, Identity, UserContext } from '../../shared/context';
import { STAFF_COLUMNS } from '../staff/staff.model';

export function upsertUser({ db }: DatabaseContext, phone: string) {
  return db
    .insertInto('users')
    .values({ phone })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findUserByPhone({ db }: DatabaseContext, phone: string) {
  return db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

export function updateUserRow(
  { db, user }: UserContext,
  changes: Partial<Pick<User, 'email' | 'language'>>,
) {
  return db
    .updateTable('users')
    .set({ ...changes, id: user.id })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirst();
}

export async function insertSession(
  { db }: DatabaseContext,
  session: { tokenHash: string; userId: string; expiresAt: Date },
): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function deleteSession({ db }: DatabaseContext, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteUserSessions({ db }: DatabaseContext, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function findIdentity(
  { db, now }: DatabaseContext,
  tokenHash: string,
): Promise<Identity | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('staff as membership', (join) =>
      join.onRef('membership.userId', '=', 'users.id').on((eb) => eb.ref('membership.active')),
    )
    .leftJoin('clinics', 'clinics.id', 'membership.clinicId')
    .selectAll('clinics')
    .select((eb) => eb.fn.toJson('users').as('user'))
    .select((eb) =>
      jsonObjectFrom(
        eb.selectFrom('staff').select(STAFF_COLUMNS).whereRef('staff.id', '=', 'membership.id'),
      ).as('staff'),
    )
    .where('sessions.tokenHash', '=', tokenHash)
    .where('sessions.expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!row) return undefined;

  const { user, staff, ...clinic } = row;
  return { tokenHash, user, staff, clinic: staff ? (clinic as Identity['clinic']) : null };
}
