import { dashboardApi } from '@loquat/domain/dashboard/dashboard.api';
import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { stockApi } from '@loquat/domain/pharmacy/stock.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import {
  buildLine,
  createDispensedPrescription,
  createHerb,
  createItem,
  createPrescription,
  getQtyOnHand,
  receiveBatch,
} from '@loquat/test/support/factories';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const test = serverTest.extend({
  item: async ({ clinic }, use) => use(await createItem(clinic, { packName: 'box', packSize: 24 })),
});

test.for([
  ['阿胶', 'ej'],
  ['枳壳', 'zq'],
  ['重楼', 'cl'],
  ['莪术', 'ez'],
  ['太子参', 'tzs'],
  ['玄参', 'xuanshen'],
])('%s is found by %s', async ([name, q], { clinic }) => {
  await createHerb(clinic, name);
  expect(await clinic.doctor.list(itemApi.list, { q })).toMatchObject([{ name }]);
});

test('expired and held stock is on hand but not usable', async ({ clinic, item }) => {
  await receiveBatch(clinic, item, { qty: 1, expiry: clinic.getDay(0) });
  await receiveBatch(clinic, item, { qty: 10, expiry: clinic.getDay(-1) });
  const { id } = await receiveBatch(clinic, item, { qty: 100, batchNo: 'R1' });
  await clinic.pharmacist.call(batchApi.update, { id, held: true, reason: 'Recall' });
  expect(await clinic.desk.list(itemApi.list, { filter: 'low' })).toMatchObject([
    { qtyOnHand: '111', usableQty: '1', expiredQty: '10' },
  ]);
});

test('the expiry alerts count expired batches and those within the window', async ({
  clinic,
  item,
}) => {
  for (const offset of [-1, 60, 61])
    await receiveBatch(clinic, item, { expiry: clinic.getDay(offset) });
  expect((await clinic.desk.call(dashboardApi.getAlerts)).expiring.count).toBe(2);
});

test('a delivery in packs is stored in units', async ({ clinic, item }) => {
  expect(await receiveBatch(clinic, item, { qty: 5, unitCost: 10, inPacks: true })).toMatchObject({
    qtyOnHand: '120',
    unitCost: '0.4167',
  });
});

test('a delivery with an unconfirmed expired line saves nothing', async ({ clinic, item }) => {
  const lines = [400, -1].map((offset) => ({
    itemId: item.id,
    batchNo: 'B',
    expiry: clinic.getDay(offset),
    qty: 1,
    unitCost: 1,
  }));
  const response = await clinic.pharmacist.send(batchApi.receive, { supplier: 'S', lines });
  expect(response.body.code).toBe('EXPIRED_BATCH_UNCONFIRMED');
  expect(await getQtyOnHand(clinic, item)).toBe('0');
});

test('a correction keeps its reason and the earlier value', async ({ clinic, item }) => {
  const { id } = await receiveBatch(clinic, item, { expiry: '2027-05' });
  await clinic.pharmacist.call(batchApi.update, { id, expiry: '2028.05', reason: 'Typo' });
  expect(await clinic.pharmacist.list(batchApi.listChanges, { id })).toMatchObject([
    { reason: 'Typo', before: { expiry: '2027-05-31' }, after: { expiry: '2028-05-31' } },
  ]);
});

test('the unit is fixed once the item has been prescribed', async ({ clinic, item }) => {
  await createPrescription(clinic, [buildLine(item, 1)]);
  expect(
    (await clinic.pharmacist.send(itemApi.update, { id: item.id, unit: 'mg' })).body.code,
  ).toBe('ITEM_UNIT_FIXED');
});

test('deleting an item sends back the waiting prescriptions that name it', async ({
  clinic,
  item,
}) => {
  const { id } = await createPrescription(clinic, [buildLine(item, 1)]);
  await clinic.pharmacist.call(itemApi.delete, { id: item.id });
  expect(await clinic.doctor.list(prescriptionApi.listSentBack)).toMatchObject([
    { id, cancellation: { cause: 'itemDeleted' } },
  ]);
});

test('a recall covers every delivery of the batch number, less undone dispenses', async ({
  clinic,
  item,
}) => {
  const { id } = await receiveBatch(clinic, item, { batchNo: 'L1', qty: 2 });
  await receiveBatch(clinic, item, { batchNo: 'L1' });
  const { patient } = await createDispensedPrescription(clinic, [buildLine(item, 5)]);
  const mistake = await createDispensedPrescription(clinic, [buildLine(item, 3)]);
  await clinic.pharmacist.call(prescriptionApi.undoDispense, { id: mistake.id, reason: 'Mistake' });
  expect(await clinic.pharmacist.list(batchApi.listRecipients, { id })).toMatchObject([
    { patientId: patient.id, qty: '5' },
  ]);
});

test('a stocktake posts the unmoved lines and returns the moved ones', async ({ clinic, item }) => {
  const batches = [
    await receiveBatch(clinic, item, { expiry: clinic.getDay(10) }),
    await receiveBatch(clinic, item),
  ];
  await createDispensedPrescription(clinic, [buildLine(item, 5)]);
  const counts = batches.map(({ id }) => ({ batchId: id, expected: 100, counted: 90 }));
  expect(
    await clinic.pharmacist.call(stockApi.postStocktake, { reason: 'Monthly', counts }),
  ).toMatchObject({ postedCount: 1, movedBatches: [{ id: batches[0].id, qtyOnHand: '95' }] });
  expect(await getQtyOnHand(clinic, item)).toBe('185');
});

test('write-offs are summed by month, whether expired or not', async ({ clinic, item }) => {
  await receiveBatch(clinic, item, { expiry: clinic.getDay(-1), qty: 10 });
  const { id } = await receiveBatch(clinic, item);
  await clinic.pharmacist.call(stockApi.writeOffExpired);
  await clinic.pharmacist.call(stockApi.removeFromBatch, { batchId: id, type: 'expire', qty: 4 });
  expect(await clinic.pharmacist.list(stockApi.listWriteOffs)).toEqual([
    { month: '2027-01', batchCount: 2, cost: '7.00' },
  ]);
});

test('the ledger and the turnover agree across days', async ({ clinic, item, server }) => {
  await receiveBatch(clinic, item);
  for (const qty of [10, 20]) {
    server.clock.advanceDays(1);
    await clinic.pharmacist.call(stockApi.useItem, { itemId: item.id, qty });
  }
  const period = { from: clinic.getDay(-1), to: clinic.getDay(-1) };
  expect(await clinic.desk.list(stockApi.listMoves, { itemId: item.id, ...period })).toMatchObject([
    { qty: '-10', balance: '90' },
  ]);
  expect(await clinic.desk.list(stockApi.getTurnover, period)).toMatchObject([
    { opening: '100', qtyIn: '0', qtyOut: '10', closing: '90' },
  ]);
});

test('the forecast sees waste beyond the warning window', async ({ clinic, item }) => {
  await receiveBatch(clinic, item, { qty: 214, expiry: clinic.getDay(119) });
  await createDispensedPrescription(clinic, [buildLine(item, 14)]);
  expect(await clinic.pharmacist.list(stockApi.getExpiry)).toMatchObject([
    { unusedQty: '80', costAtRisk: '40.00' },
  ]);
});

test('the forecast counts use in the clinic, and not an undone dispense', async ({
  clinic,
  item,
}) => {
  await receiveBatch(clinic, item, { qty: 214, expiry: clinic.getDay(119) });
  await clinic.pharmacist.call(stockApi.useItem, { itemId: item.id, qty: 14 });
  const { id } = await createDispensedPrescription(clinic, [buildLine(item, 50)]);
  await clinic.pharmacist.call(prescriptionApi.undoDispense, { id, reason: 'Wrong patient' });
  expect(await clinic.pharmacist.list(stockApi.getExpiry)).toMatchObject([{ unusedQty: '80' }]);
});

test.for([
  [[5, 5], 1],
  [[5, 6], 0],
  [[11], 0],
  [[], 1],
])(
  'batches of %j at reorder level 10 raise %i low-stock alerts',
  async ([quantities, count], { clinic, item }) => {
    for (const qty of quantities) await receiveBatch(clinic, item, { qty });
    await receiveBatch(clinic, item, { qty: 500, batchNo: 'OLD', expiry: clinic.getDay(-1) });
    expect((await clinic.desk.call(dashboardApi.getAlerts)).lowStock.count).toBe(count);
  },
);
