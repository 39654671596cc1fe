import { mapKeys, memoize, snakeCase } from 'es-toolkit';
import { sql, type Insertable } from 'kysely';
import type { Database } from './connection';
import type { Tables } from './tables';

const toColumnName = memoize(snakeCase);

/**
 * Binds all rows as one JSON parameter, so the statement is the same for any row count and stays
 * under PostgreSQL's parameter limit. A column that only some rows set is null in the others.
 */
export function buildBulkInsert<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
) {
  const records = rows as Record<string, unknown>[];
  const columns = [...new Set(records.flatMap(Object.keys))];
  const json = JSON.stringify(records.map((row) => mapKeys(row, (_, key) => toColumnName(key))));
  const selectRows = sql`select ${sql.join(columns.map((column) => sql.ref(column)))}
    from json_populate_recordset(null::${sql.table(table)}, ${json})`;
  return db
    .insertInto(table)
    .columns(columns as never[])
    .expression(selectRows);
}
