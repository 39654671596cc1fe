import { memoize } from 'es-toolkit';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

let statementCount = 0;
const getStatementName = memoize<(text: string) => string>(() => `statement_${statementCount++}`);

/**
 * Names each parameterized statement, so that PostgreSQL parses and plans it once per connection.
 * SQL text must therefore not grow with the data: bind lists as one array or JSON parameter.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ text, values, name: values.length ? getStatementName(text) : undefined });
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
