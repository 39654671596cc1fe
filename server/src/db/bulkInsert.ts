import { mapKeys, memoize, snakeCase } from 'es-toolkit';
import { sql, type Insertable, type Selectable } from 'kysely';
import { compileOnce, type Parameter, type Placeholder } from './compileOnce';
import type { Database } from './connection';
import type { Tables } from './tables';

/** A `jsonb` column takes the value itself, since the whole row is sent as JSON. */
type NewRow<Columns> = {
  [Name in keyof Insertable<Columns>]:
    Insertable<Columns>[Name] | Selectable<Columns>[Name & keyof Selectable<Columns>];
};

const toColumnName = memoize(snakeCase);

/** A column that only some rows set is null in the others. */
function listColumns(rows: object[]): string[] {
  return [...new Set(rows.flatMap(Object.keys))];
}

function serializeRows(rows: Record<string, unknown>[]): string {
  return JSON.stringify(rows.map((row) => mapKeys(row, (_value, key) => toColumnName(key))));
}

/**
 * Binds all rows as one JSON parameter, so the statement is the same for any row count and stays
 * under PostgreSQL's parameter limit.
 */
function buildJsonInsert<Table extends keyof Tables>(
  db: Database,
  table: Table,
  columns: string[],
  json: Parameter<string>,
) {
  const selectRows = sql`select ${sql.join(columns.map((column) => sql.ref(column)))}
    from json_populate_recordset(null::${sql.table(table)}, ${json})`;
  return db
    .insertInto(table)
    .columns(columns as never[])
    .expression(selectRows);
}

/** For an insert that needs a further clause, such as `returning`. */
export function buildBulkInsert<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: NewRow<Tables[Table]>[],
) {
  return buildJsonInsert(db, table, listColumns(rows), serializeRows(rows));
}

const getCompiledInsert = memoize(
  ([table, columns]: [keyof Tables, string[]]) =>
    compileOnce((db, json: Placeholder<string>) => buildJsonInsert(db, table, columns, json)),
  { getCacheKey: String },
);

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: NewRow<Tables[Table]>[],
): Promise<void> {
  if (rows.length > 0) await getCompiledInsert([table, listColumns(rows)])(db, serializeRows(rows));
}
