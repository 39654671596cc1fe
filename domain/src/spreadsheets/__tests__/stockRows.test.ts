import { expect, test } from 'vitest';
import { checkStockRows } from '../stockRows';

const AMOXICILLIN = {
  id: 'amoxicillin',
  name: '阿莫西林胶囊',
  kind: 'medicine',
  unit: '粒',
  price: '1',
  strength: '0.25g',
  maker: '珠海联邦',
  packName: '盒',
  packSize: '24',
};

function checkRow(cells, catalog = []) {
  const defaults = { name: '阿莫西林胶囊', unit: '盒', batchNo: 'A1', expiry: '2028.05' };
  const row = { rowNumber: 2, cells: { ...defaults, qty: '10', unitCost: '12', ...cells } };
  return checkStockRows([row], catalog, '2027-01-13')[0];
}

test.for([
  ['0.3g*20粒', '盒', { unit: '粒', qty: '200', unitCost: '0.6', kind: 'medicine' }],
  ['5mg×12片×2板/盒', '盒', { unit: '片', qty: '240', unitCost: '0.5' }],
  ['0.25 g × 24 capsules', 'boxes', { unit: 'capsule', qty: '240' }],
  ['100片/瓶', '瓶', { unit: '片', qty: '1000' }],
  ['500g/袋', '袋', { unit: 'g', qty: '5000', kind: 'herb' }],
  ['', '斤', { unit: 'g', qty: '5000', kind: 'herb' }],
])('a new item of %s sold by the %s is kept in its smallest unit', ([strength, unit, expected]) => {
  expect(checkRow({ strength, unit }).row).toMatchObject({ ...expected, problems: [] });
});

test.for([
  ['100ml', '瓶'],
  ['10g/袋', '袋'],
  ['10g*9袋', '袋'],
  ['12粒/板', '盒'],
  ['0.25g*24粒', '板'],
])('%s does not say what one %s holds, so that unit stays', ([strength, unit]) => {
  expect(checkRow({ strength, unit }).row).toMatchObject({ unit, qty: '10' });
});

test("a supplier's long strength and maker match the clinic's item", () => {
  const cells = { strength: '0.25g*24粒', maker: '珠海联邦制药股份有限公司' };
  expect(checkRow(cells, [AMOXICILLIN]).row).toMatchObject({ itemId: 'amoxicillin', qty: '240' });
});

test("the row's count per box overrides the item's usual pack", () => {
  expect(checkRow({ strength: '0.25g*36粒' }, [AMOXICILLIN]).row.qty).toBe('360');
});

test('another strength is a new item, with a notice that names the existing one', () => {
  const { row } = checkRow({ strength: '0.5g*24粒', price: '20' }, [AMOXICILLIN]);
  expect(row).toMatchObject({
    isNewItem: true,
    notices: [{ en: expect.stringContaining('0.25g') }],
  });
});

test('a new item with neither cost nor price is refused', () => {
  expect(checkRow({ unitCost: '' }).row.problems).toMatchObject([{ column: 'price' }]);
});

test.for([
  ['处方药', 'medicine'],
  ['OTC', 'medicine'],
  ['中药制剂', 'medicine'],
  ['中药饮片', 'herb'],
  ['二类医疗器械', 'supply'],
])('the category %s is a %s', ([kind, expected]) => {
  expect(checkRow({ kind }).row.kind).toBe(expected);
});
