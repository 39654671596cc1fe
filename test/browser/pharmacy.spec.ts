import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { readSheet } from 'read-excel-file/node';
import {
  buildLine,
  createDispensedPrescription,
  createItem,
  createPatient,
  receiveBatch,
} from '../support/factories';
import { expect, test, typeInItemSearch } from './fixtures';

const listBatches = (clinic) => () => clinic.pharmacist.list(batchApi.list);

test('a delivery in packs survives a reload and is received in units', async ({
  openApp,
  clinic,
}) => {
  await createItem(clinic, { packName: 'box', packSize: 24 });
  const app = await openApp(clinic.pharmacist, '/pharmacy/stock-in');
  await typeInItemSearch(app, 'amox');
  await app.tap(/^Amoxicillin/);
  await app.fillFields({
    Supplier: 'Jiuzhou',
    'Batch number': '007',
    Expiry: '2027年02月',
    Quantity: '5',
    'Unit cost': '12',
  });
  await expect(app.getText('28 Feb 2027 · 46 days left')).toBeVisible();

  await app.page.reload();
  await app.tap('Receive');
  await expect
    .poll(listBatches(clinic))
    .toMatchObject([{ batchNo: '007', expiry: '2027-02-28', qtyOnHand: '120', unitCost: '0.5' }]);
  await app.tap('Stock in');
  await expect(app.getText('Search an item to add a line')).toBeVisible();
});

test('a recall holds the batch and lists who received it', async ({ openApp, clinic }) => {
  const item = await createItem(clinic, { stock: 50 });
  await createDispensedPrescription(clinic, [buildLine(item, 6)], {
    patient: await createPatient(clinic, { phone: '13800138000' }),
  });
  const app = await openApp(clinic.pharmacist, `/pharmacy/items/${item.id}`);
  await app.tap('Actions for Batch B1');
  await app.choose('menuitem', 'Put on hold');
  await app.fillFields({ Reason: 'Supplier recall' });
  await app.tap('Save');
  await expect(app.getByName('group', 'Usable')).toHaveText('Usable0 capsules');

  await app.tap('Actions for Batch B1');
  await app.choose('menuitem', 'Who got it');
  await expect(app.getByName('group', 'Wang Fang')).toContainText(/138 0013 8000.*6 capsules/);
});

test('a stocktake with a dispense in the middle asks only for the moved line again', async ({
  openApp,
  clinic,
}) => {
  const item = await createItem(clinic);
  await receiveBatch(clinic, item, { batchNo: 'EARLY', expiry: '2027-06' });
  await receiveBatch(clinic, item, { batchNo: 'LATE', expiry: '2028-06' });
  const app = await openApp(clinic.pharmacist, '/pharmacy?tab=stocktake');
  await app.fillFields({
    'Counted capsule of batch EARLY': '98',
    'Counted capsule of batch LATE': '97',
    Reason: 'Monthly count',
  });
  await createDispensedPrescription(clinic, [buildLine(item, 10)]);
  await app.tap('Post 2 counts');
  await expect(app.getText('were not posted: Amoxicillin EARLY')).toBeVisible();

  await expect(app.getText('90 capsules')).toBeVisible();
  await app.fillFields({ 'Counted capsule of batch EARLY': '88' });
  await app.tap('Post 1 count');
  await expect.poll(listBatches(clinic)).toMatchObject([{ qtyOnHand: '88' }, { qtyOnHand: '97' }]);
});

test('all expired stock is written off at once', async ({ openApp, clinic }) => {
  const item = await createItem(clinic, { stock: 7 });
  for (const offset of [-1, -9])
    await receiveBatch(clinic, item, { expiry: clinic.getDay(offset) });
  const app = await openApp(clinic.pharmacist, '/pharmacy?tab=expiry');
  await app.tap('Write off all expired');
  await app.tap('Write off');
  await expect
    .poll(listBatches(clinic))
    .toMatchObject([{ qtyOnHand: '7' }, { qtyOnHand: '0' }, { qtyOnHand: '0' }]);
});

test('an import is previewed, fixed and confirmed', async ({ openApp, clinic }) => {
  const csv =
    '药品名称,单位,批号,有效期至,数量,进价\n阿莫西林,粒,A1,9/10/2027,24,0.3\n布洛芬,粒,B1,2028.05,很多,0.5';
  const app = await openApp(clinic.pharmacist, '/pharmacy/import');
  app.page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'note.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) }),
  );
  await app.tap('Choose file');
  await expect(app.getByName('group', 'Row 2')).toContainText(
    'Expiry: "9/10/2027" could mean more than one date',
  );
  await expect(app.getButton('Import 2 rows')).toBeDisabled();

  await app.tap('Leave out', app.getByName('group', 'Row 3'));
  await expect(app.getByName('group', 'Row 3')).toBeHidden();
  await app.tap('Fix');
  await app.fillFields({ Expiry: '2027-10-09' });
  await app.tap('Save');
  await app.tap('Import 1 row');
  await expect
    .poll(listBatches(clinic))
    .toMatchObject([{ expiry: '2027-10-09', qtyOnHand: '24', item: { name: '阿莫西林' } }]);
});

for (const tab of ['inventory', 'expiry', 'movements']) {
  test(`the ${tab} export keeps a formula-like name as text`, async ({ openApp, clinic }) => {
    const item = await createItem(clinic, { name: '=1+1' });
    await receiveBatch(clinic, item, { qty: 7, expiry: clinic.getDay(30) });
    const app = await openApp(clinic.pharmacist, `/pharmacy?tab=${tab}`);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export')]);
    const [, firstRow] = await readSheet(await download.path());
    expect(firstRow).toEqual(expect.arrayContaining(['=1+1', 7]));
  });
}

test('one fix fills the missing expiry of every row', async ({ openApp, clinic }) => {
  const app = await openApp(clinic.pharmacist, '/pharmacy/import');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose file');
  const buffer = Buffer.from('品名,单位,批号,数量,含税单价\n当归,kg,A1,2,90\n黄芪,kg,A2,3,60');
  await (await fileChooser).setFiles({ name: 'herbs.csv', mimeType: 'text/csv', buffer });
  await app.tap('Fix');
  await app.fillFields({ Expiry: '2029.05' });
  await app.choose('checkbox', 'Also fix the other row with this problem');
  await app.tap('Save');
  await app.tap('Import 2 rows');
  await expect(app.getText('2 rows imported.')).toBeVisible();
});
