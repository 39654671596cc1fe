import { sql, type Selectable } from 'kysely';
import type { Parameter } from './compileOnce';
import type { Database } from './connection';
import type { Tables } from './tables';

/** Unlike `in (...)`, accepts an empty list and binds one parameter. */
export function matchesAnyId(column: string, ids: Parameter<readonly string[]>) {
  // The subquery hides the list's length, for which PostgreSQL would replan each time.
  return sql<boolean>`${sql.ref(column)} = any(array(select unnest(${ids}::uuid[])))`;
}

/** A LIKE pattern in which `%`, `_` and `\` in `text` match only themselves. */
export function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Serializes the transactions that name the same `key`, where no row exists to lock. */
export async function lockKey(db: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}

/** A JSON object of `columns`, with camelCase keys. Not for decimals, which JSON makes floats. */
export function buildJsonRow<
  Table extends keyof Tables,
  Column extends keyof Selectable<Tables[Table]> & string,
>(table: Table, columns: readonly Column[]) {
  const entries = columns.map((column) => sql`${sql.lit(column)}, ${sql.id(table, column)}`);
  return sql<Pick<Selectable<Tables[Table]>, Column>>`json_build_object(${sql.join(entries)})`;
}
