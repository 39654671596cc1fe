import type { UserContext } from './context';
import { DomainError } from './errors';
import { hashSecret } from './secrets';

/**
 * Runs `write` once per user and `key`, and replays its result afterwards. The key is stored in
 * the write's transaction, so a concurrent retry blocks on it and a failed write leaves no key.
 */
export async function runIdempotently(
  { db, now, user }: UserContext,
  key: string,
  request: unknown,
  write: () => unknown,
): Promise<unknown> {
  const requestHash = hashSecret(JSON.stringify(request));
  const inserted = await db
    .insertInto('idempotencyKeys')
    .values({ userId: user.id, key, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!inserted) {
    const stored = await db
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'responseJson'])
      .where('userId', '=', user.id)
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) throw new DomainError('IDEMPOTENCY_KEY_REUSED');
    return JSON.parse(stored.responseJson ?? 'null');
  }

  const response = await write();
  await db
    .updateTable('idempotencyKeys')
    .set({ responseJson: JSON.stringify(response) })
    .where('userId', '=', user.id)
    .where('key', '=', key)
    .execute();
  return response;
}
