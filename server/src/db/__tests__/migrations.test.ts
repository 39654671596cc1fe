import { dropDatabase } from '@loquat/dev/database';
import { seedDemoClinic } from '@loquat/dev/demo/seedDemoClinic';
import { createTestDatabase } from '@loquat/test/support/testDatabase';
import { START_TIME } from '@loquat/test/support/testServer';
import { pickBy } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createLogger } from '../../shared/logging';
import { connectDatabase } from '../connection';
import { migrateDatabase } from '../migrate';
import { MIGRATIONS } from '../migrations';

test('weekly sales include what was dispensed before their migration', async ({
  onTestFinished,
}) => {
  const databaseUrl = await createTestDatabase();
  const db = connectDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(() => db.destroy().then(() => dropDatabase(databaseUrl)));
  await migrateDatabase(
    db,
    pickBy(MIGRATIONS, (_sql, name) => name < '012'),
  );
  await seedDemoClinic(db, new Date(START_TIME), 'Asia/Shanghai');

  await migrateDatabase(db);
  const { rows } = await sql`select
    (select sum(revenue) from weekly_item_sales) as stored,
    (select sum(total) from prescriptions where status = 'dispensed') as dispensed`.execute(db);
  expect(Number(rows[0].dispensed)).toBeGreaterThan(0);
  expect(rows[0].stored).toBe(rows[0].dispensed);
});
