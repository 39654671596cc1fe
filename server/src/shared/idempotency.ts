import { compileOnce } from '../db/compileOnce';
import { awaitPipelined, runInTransaction } from '../db/transaction';
import type { UserContext } from './context';
import { DomainError } from './errors';
import { hashSecret } from './secrets';

const insertKey = compileOnce<[userId: string, key: string, hash: string, now: string], unknown>(
  (db, userId, key, requestHash, createdAt) =>
    db.insertInto('idempotencyKeys').values({ userId, key, requestHash, createdAt }),
);

const storeResponse = compileOnce<[userId: string, key: string, json: string], unknown>(
  (db, userId, key, responseJson) =>
    db
      .updateTable('idempotencyKeys')
      .set({ responseJson })
      .where((eb) => eb.and({ userId, key })),
);

async function replayResponse({ db, user }: UserContext, key: string, requestHash: string) {
  const stored = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'responseJson'])
    .where((eb) => eb.and({ userId: user.id, key }))
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) throw new DomainError('IDEMPOTENCY_KEY_REUSED');
  return JSON.parse(stored.responseJson ?? 'null') as unknown;
}

/**
 * Commits `write` once per user and `key`, and replays its result afterwards. The key is the
 * transaction's first row, so a concurrent retry blocks on it and a failed write leaves no key.
 */
export async function runIdempotently<Context extends UserContext>(
  context: Context,
  key: string,
  request: unknown,
  write: (context: Context) => Promise<unknown>,
): Promise<unknown> {
  const { user, now } = context;
  const requestHash = hashSecret(JSON.stringify(request));
  try {
    return await runInTransaction(context, async (transaction) => {
      const [, response] = await awaitPipelined([
        insertKey(transaction.db, user.id, key, requestHash, now.toISOString()),
        write(transaction),
      ]);
      await storeResponse(transaction.db, user.id, key, JSON.stringify(response));
      return response;
    });
  } catch (error) {
    if ((error as { constraint?: string }).constraint !== 'idempotency_keys_pkey') throw error;
    return replayResponse(context, key, requestHash);
  }
}
