import { sql } from 'kysely';
import type { DatabaseContext } from '../shared/context';

/** Runs `write` in a transaction whose history rows name the context's staff member and time. */
export function runInTransaction<
  Context extends DatabaseContext & { staff?: { id: string } | null },
  Result,
>(context: Context, write: (context: Context) => Result | Promise<Result>): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    await sql`select
      set_config('loquat.staff_id', ${context.staff?.id ?? ''}, true),
      set_config('loquat.now', ${context.now.toISOString()}, true)`.execute(db);
    return write({ ...context, db });
  });
}
