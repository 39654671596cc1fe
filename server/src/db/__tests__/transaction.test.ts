import { randomUUID } from 'node:crypto';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { compileOnce } from '../compileOnce';
import { awaitPipelined, runInTransaction } from '../transaction';

const test = serverTest.extend({
  context: ({ server }, use) => use({ db: server.db, now: new Date(), key: randomUUID() }),
});

const insertEvent = ({ db, key, now }) =>
  db.insertInto('rateLimitEvents').values({ key, createdAt: now }).execute();
const selectEvents = ({ db, key }) =>
  db.selectFrom('rateLimitEvents').select('key').where('key', '=', key).execute();
const deleteEvents = compileOnce((db, key) =>
  db.deleteFrom('rateLimitEvents').where('key', '=', key),
);
const divideByZero = ({ db }) => sql`select 1 / 0`.execute(db);

test('pipelined queries run in the order in which they were started', async ({ context }) => {
  const [, afterInsert, , afterDelete] = await runInTransaction(context, (transaction) =>
    awaitPipelined([
      insertEvent(transaction),
      selectEvents(transaction),
      deleteEvents(transaction.db, context.key),
      selectEvents(transaction),
    ]),
  );
  expect([afterInsert.length, afterDelete.length]).toEqual([1, 0]);
});

test('a pipeline rejects with its first failure, and stores nothing', async ({ context }) => {
  const write = runInTransaction(context, (transaction) =>
    awaitPipelined([insertEvent(transaction), divideByZero(transaction), insertEvent(transaction)]),
  );
  await expect(write).rejects.toThrow('division by zero');
  expect(await selectEvents(context)).toEqual([]);
});

test('a statement first sent after a failure can be used again', async ({ context }) => {
  const write = runInTransaction(context, (transaction) =>
    awaitPipelined([divideByZero(transaction), selectEvents(transaction)]),
  );
  await expect(write).rejects.toThrow();
  expect(await runInTransaction(context, selectEvents)).toEqual([]);
});

test('a caught failure does not pass for a commit', async ({ context }) => {
  const write = runInTransaction(context, (transaction) =>
    divideByZero(transaction).catch(() => null),
  );
  await expect(write).rejects.toThrow('aborted');
});

test('a query after the end of its transaction is refused', async ({ context }) => {
  const ended = await runInTransaction(context, async (transaction) => transaction);
  await expect(insertEvent(ended)).rejects.toThrow('outlived');
});
