import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { createLogger } from '../../shared/logging';
import { connectDatabase } from '../connection';

test.for([
  ['2027-01-08 09:30:00+08', '2027-01-08T01:30:00.000Z'],
  ['2027-01-08 09:30:00.5Z', '2027-01-08T09:30:00.500Z'],
  ['2027-01-08 23:59:59.999999Z', '2027-01-08T23:59:59.999Z'],
  ['1900-01-01 00:00:00.012Z', '1900-01-01T00:00:00.012Z'],
])('%s is read as %s under any database defaults', async ([text, expected], { onTestFinished }) => {
  const url = new URL(inject('databaseUrl'));
  url.searchParams.set('options', '-c timezone=Asia/Shanghai -c datestyle=German');
  const db = connectDatabase(url.href, createLogger('silent'));
  onTestFinished(() => db.destroy());
  const { rows } = await sql`select ${text}::timestamptz as created_at`.execute(db);
  expect(rows).toEqual([{ createdAt: expected }]);
});
