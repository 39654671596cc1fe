import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { createItem, receiveBatch } from '@loquat/test/support/factories';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

/** An item whose batch A001 arrived in two deliveries of 100, the first of them put on hold. */
const test = serverTest.extend({
  recall: async ({ clinic }, use) => {
    const item = await createItem(clinic);
    const { id } = await receiveBatch(clinic, item, { batchNo: 'A001' });
    await receiveBatch(clinic, item, { batchNo: 'a001' });
    await clinic.pharmacist.call(batchApi.update, { id, held: true, reason: 'Recall' });
    const getUsableQty = async () =>
      (await clinic.pharmacist.call(itemApi.get, { id: item.id })).usableQty;
    await use({ item, batchId: id, getUsableQty });
  },
});

test('a hold covers every delivery of the batch number', async ({ recall }) => {
  expect(await recall.getUsableQty()).toBe('0');
});

test('a release covers every delivery of the batch number', async ({ clinic, recall }) => {
  await clinic.pharmacist.call(batchApi.update, {
    id: recall.batchId,
    held: false,
    reason: 'Cleared',
  });
  expect(await recall.getUsableQty()).toBe('200');
});

test('a later delivery of a held batch number arrives on hold', async ({ clinic, recall }) => {
  const batch = await receiveBatch(clinic, recall.item, { batchNo: 'A001' });
  expect(batch).toMatchObject({ held: true, holdReason: 'Recall' });
});

test('a batch corrected to a held number goes on hold', async ({ clinic, recall }) => {
  const { id } = await receiveBatch(clinic, recall.item, { batchNo: 'A0001' });
  await clinic.pharmacist.call(batchApi.update, { id, batchNo: 'A001', reason: 'Mistyped' });
  expect(await recall.getUsableQty()).toBe('0');
});

test("another item's batch of the same number stays usable", async ({ clinic, recall }) => {
  const otherItem = await createItem(clinic, { name: `${recall.item.name} syrup` });
  expect((await receiveBatch(clinic, otherItem, { batchNo: 'A001' })).held).toBe(false);
});

test('the inventory search finds an item by a batch number', async ({ clinic, recall }) => {
  await createItem(clinic, { name: 'Gauze', stock: 5 });
  expect(await clinic.pharmacist.list(itemApi.list, { q: 'A001' })).toMatchObject([
    { id: recall.item.id },
  ]);
});
