import type { Page, PageInput } from '@loquat/domain/common/endpoint';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './connection';

/** `query` needs a total order, or rows can repeat across pages. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageInput,
): Promise<Page<Row>> {
  const rows = (await query
    .limit(limit + 1)
    .offset(cursor)
    .execute()) as Row[];
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(cursor + limit) : null,
  };
}

/** Unlike `in (...)`, accepts an empty list and binds one parameter. */
export function matchesAnyId(column: string, ids: readonly string[]) {
  return sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** A LIKE pattern in which `%`, `_` and `\` in `text` match only themselves. */
export function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Serializes the transactions that name the same `key`, where no row exists to lock. */
export async function lockKey(db: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
