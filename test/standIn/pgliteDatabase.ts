import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { COLUMN_PARSERS, createDatabase } from '@loquat/server/db/connection';
import { Mutex } from 'es-toolkit';
import { PostgresDialect } from 'kysely';

/** An in-memory PostgreSQL, presented to Kysely as a pool of one connection. */
export function createPgliteDatabase() {
  const pglite = new PGlite({ extensions: { btree_gist }, parsers: COLUMN_PARSERS });
  const mutex = new Mutex();
  const client = {
    async query(text, values) {
      // Only the simple protocol accepts a migration's several statements.
      const result =
        values.length > 0 ? await pglite.query(text, values) : (await pglite.exec(text)).at(-1);
      const command = text.trim().split(' ')[0].toUpperCase();
      return { command, rows: result.rows, rowCount: result.affectedRows };
    },
    release: () => mutex.release(),
  };
  const pool = { connect: () => mutex.acquire().then(() => client), end: () => pglite.close() };
  return createDatabase(new PostgresDialect({ pool }));
}
