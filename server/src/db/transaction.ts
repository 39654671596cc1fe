import { asyncNoop, noop } from 'es-toolkit';
import { sql, type PostgresPoolClient } from 'kysely';
import type { DatabaseContext } from '../shared/context';
import { compileOnce, type Placeholder } from './compileOnce';
import { createQueryBuilder, type Database } from './connection';

type ActorContext = DatabaseContext & { staff?: { id: string } | null };

/**
 * Awaits queries that were started together. A transaction sends them in one round trip, and
 * PostgreSQL runs them in order. Rejects with the first failure, which causes the later ones.
 */
export async function awaitPipelined<Queries extends readonly unknown[] | []>(queries: Queries) {
  await Promise.allSettled(queries);
  return Promise.all(queries);
}

const setActorSettings = compileOnce((db, staffId: Placeholder<string>, now: Placeholder<string>) =>
  db.selectNoFrom([
    sql`set_config('loquat.staff_id', ${staffId}, true)`.as('staffId'),
    sql`set_config('loquat.now', ${now}, true)`.as('now'),
  ]),
);

/** Tells the history trigger who acts in the current transaction, and when. */
export async function setTransactionActor({ db, now, staff }: ActorContext): Promise<void> {
  await setActorSettings(db, staff?.id ?? '', now.toISOString());
}

/** Kysely's own transaction waits for each query's result before it sends the next. */
async function runOnConnection<Result>(
  client: PostgresPoolClient,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const borrowedClient = { ...client, release: noop };
  let hasEnded = false;
  const connect = () =>
    hasEnded
      ? Promise.reject(new Error('A query outlived its transaction'))
      : Promise.resolve(borrowedClient);
  const db = createQueryBuilder({ connect, end: asyncNoop });
  // Otherwise the first query waits for Kysely to start its driver, and the second overtakes it.
  await db.connection().execute(asyncNoop);
  try {
    return await run(db);
  } finally {
    hasEnded = true;
  }
}

export async function runInTransaction<Context extends ActorContext, Result>(
  context: Context,
  write: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (!context.db.pool) throw new Error('Transactions cannot be nested');
  const client = await context.db.pool.connect();
  try {
    const [, , result] = await runOnConnection(client, (db) =>
      awaitPipelined([
        client.query('begin', []),
        setTransactionActor({ ...context, db }),
        // Even if `write` throws synchronously, the two queries above are awaited.
        Promise.resolve({ ...context, db }).then(write),
      ]),
    );
    // PostgreSQL answers ROLLBACK if `write` caught a failed query.
    const { command }: { command: string } = await client.query('commit', []);
    if (command !== 'COMMIT') throw new Error('The transaction was aborted');
    return result;
  } catch (error) {
    await client.query('rollback', []);
    throw error;
  } finally {
    client.release();
  }
}
