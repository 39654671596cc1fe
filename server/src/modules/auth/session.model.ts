import type { User } from '@loquat/domain/auth/auth.api';
import { compileOnce, type Placeholder } from '../../db/compileOnce';
import { buildJsonRow } from '../../db/queries';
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

const selectIdentity = compileOnce((db, tokenHash: Placeholder<string>, now: Placeholder<string>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('staff', (join) =>
      join.onRef('staff.userId', '=', 'users.id').on((eb) => eb.ref('staff.active')),
    )
    .leftJoin('clinics', 'clinics.id', 'staff.clinicId')
    .selectAll('clinics')
    .select((eb) => [
      eb.fn.toJson('users').as('user'),
      buildJsonRow('staff', STAFF_COLUMNS).as('staff'),
    ])
    .where('sessions.tokenHash', '=', tokenHash)
    .where('sessions.expiresAt', '>', now),
);

export async function findIdentity(
  { db, now }: DatabaseContext,
  tokenHash: string,
): Promise<Identity | undefined> {
  const [row] = await selectIdentity(db, tokenHash, now.toISOString());
  if (!row) return undefined;
  const { user, staff, ...clinic } = row;
  return clinic.id
    ? { tokenHash, user, staff, clinic: clinic as Identity['clinic'] }
    : { tokenHash, user, staff: null, clinic: null };
}
