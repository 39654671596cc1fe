import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { createDatabase } from '@loquat/server/db/connection';
import { COLUMN_PARSERS, OUTPUT_SETTINGS_SQL, toRowObjects } from '@loquat/server/db/rows';
import { Mutex } from 'es-toolkit';

/** An in-memory PostgreSQL, presented to Kysely as a pool of one connection. */
export async function createPgliteDatabase() {
  const pglite = new PGlite({ extensions: { btree_gist }, parsers: COLUMN_PARSERS });
  await pglite.exec(OUTPUT_SETTINGS_SQL);
  const mutex = new Mutex();
  const options = { rowMode: 'array' };
  const client = {
    async query(text, values) {
      // Only the simple protocol accepts a migration's several statements.
      const result =
        values.length > 0
          ? await pglite.query(text, values, options)
          : (await pglite.exec(text, options)).at(-1);
      const command = text.trim().split(' ')[0].toUpperCase();
      return { command, rows: toRowObjects(result), rowCount: result.affectedRows };
    },
    release: () => mutex.release(),
  };
  return createDatabase({
    connect: () => mutex.acquire().then(() => client),
    end: () => pglite.close(),
  });
}
