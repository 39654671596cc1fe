import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@loquat/domain/common/endpoint';
import { sql, type OperationNodeSource, type SelectQueryBuilder } from 'kysely';
import type { Database } from './connection';

/** `query` needs a total order, or rows can repeat across pages. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageInput,
): Promise<Page<Row>> {
  // PostgreSQL replans a statement whose limit is a parameter, so the usual page is a literal.
  const pageQuery =
    limit === DEFAULT_PAGE_SIZE && cursor === 0
      ? query.limit(sql.lit(limit + 1))
      : query.limit(limit + 1).offset(cursor);
  const rows = (await pageQuery.execute()) as Row[];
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

/** Runs `writes` in one round trip. None of them sees another's changes. */
export async function executeTogether(db: Database, writes: OperationNodeSource[]): Promise<void> {
  const definitions = writes.map((write, index) => sql`${sql.id(`write_${index}`)} as (${write})`);
  await sql`with ${sql.join(definitions)} select`.execute(db);
}
