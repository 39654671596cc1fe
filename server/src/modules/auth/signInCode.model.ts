import type { DatabaseContext } from '../../shared/context';

/** A phone has one code: a new one replaces it. */
export async function upsertSignInCode(
  { db }: DatabaseContext,
  code: { phone: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  const row = { ...code, attemptCount: 0 };
  await db
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(row))
    .execute();
}

export function incrementAttemptCount({ db, now }: DatabaseContext, phone: string) {
  return db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('phone', '=', phone)
    .where('expiresAt', '>', now.toISOString())
    .returning('attemptCount')
    .executeTakeFirst();
}

/** Returns false if no such code exists. Of two concurrent calls, one succeeds. */
export async function deleteSignInCode({ db }: DatabaseContext, phone: string, codeHash: string) {
  const deleted = await db
    .deleteFrom('signInCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', codeHash)
    .returning('phone')
    .executeTakeFirst();
  return deleted !== undefined;
}
