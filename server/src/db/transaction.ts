import { sql } from 'kysely';
import type { DatabaseContext } from '../shared/context';

type ActorContext = DatabaseContext & { staff?: { id: string } | null };

/** Tells the history trigger who acts in the current transaction, and when. */
export async function setTransactionActor({ db, now, staff }: ActorContext): Promise<void> {
  await sql`select
    set_config('loquat.staff_id', ${staff?.id ?? ''}, true),
    set_config('loquat.now', ${now.toISOString()}, true)`.execute(db);
}

export function runInTransaction<Context extends ActorContext, Result>(
  context: Context,
  write: (context: Context) => Result | Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    const transactionContext = { ...context, db };
    await setTransactionActor(transactionContext);
    return write(transactionContext);
  });
}
