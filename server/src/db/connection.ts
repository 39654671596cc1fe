import { CamelCasePlugin, Kysely, PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { enablePreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const { builtins } = pg.types;

/** Rows arrive in wire format: days and decimals as strings, instants as ISO 8601. */
export const COLUMN_PARSERS: Record<number, (value: string) => unknown> = {
  [builtins.DATE]: (value) => value,
  [builtins.TIMESTAMPTZ]: (value) => new Date(value).toISOString(),
  [builtins.INT8]: Number,
};

export function createDatabase(dialect: Dialect): Database {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(COLUMN_PARSERS)) {
    types.setTypeParser(Number(oid), parse);
  }
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // A connection keeps its prepared plans, so it outlives the pauses of a quiet clinic.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // JIT compilation takes longer than any of these queries, and the data is cached or on SSD.
    options: '-c jit=off -c random_page_cost=1.1',
  });

  // Without listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return createDatabase(new PostgresDialect({ pool: enablePreparedStatements(pool) }));
}
