import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@loquat/domain/common/endpoint';
import { sql, type SelectQueryBuilder } from 'kysely';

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
