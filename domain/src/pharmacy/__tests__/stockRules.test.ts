import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDay } from '../../common/days';
import { sumDecimals } from '../../common/decimal';
import { allocateStock } from '../allocation';
import { calculateDailyUse, forecastBatches } from '../forecast';
import { suggestHerbGroup } from '../herbGroups';
import { planReorder } from '../reorder';

const TODAY = '2027-01-13';

function buildBatch(id, qty, expiryOffset, fields = {}) {
  return {
    id,
    itemId: 'item',
    batchNo: id,
    qtyOnHand: String(qty),
    expiry: shiftDay(TODAY, expiryOffset),
    receivedAt: '2027-01-01T00:00:00.000Z',
    held: false,
    ...fields,
  };
}

test('picks and shortage add up to the demand, and only usable batches are picked', () => {
  const batchValues = fc.array(fc.tuple(fc.nat(20), fc.integer({ min: -2, max: 2 }), fc.boolean()));
  const property = fc.property(batchValues, fc.integer({ min: 1, max: 60 }), (values, qty) => {
    const batches = values.map(([stock, offset, held], index) =>
      buildBatch(`${index}`, stock, offset, { held }),
    );
    const [{ picks, shortage }] = allocateStock(
      [{ itemId: 'item', qty: `${qty}` }],
      batches,
      TODAY,
    );
    expect(sumDecimals([shortage, ...picks.map((pick) => pick.qty)]).toNumber()).toBe(qty);
    expect(picks.filter((pick) => pick.expiry < TODAY || batches[pick.batchId].held)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('of two batches with one expiry, the one received first is picked first', () => {
  const batches = [
    buildBatch('a', 5, 9),
    buildBatch('b', 5, 9, { receivedAt: '2026-12-01T00:00:00.000Z' }),
  ];
  const [{ picks }] = allocateStock([{ itemId: 'item', qty: '1' }], batches, TODAY);
  expect(picks).toMatchObject([{ batchId: 'b' }]);
});

test('batches of 100 with 100 and 120 usable days, used at 1 a day, leave 80 unused', () => {
  const batches = [buildBatch('a', 100, 99), buildBatch('b', 100, 119)];
  expect(forecastBatches(batches, 1, TODAY)).toMatchObject([
    { unusedQty: '0', usedUpOn: shiftDay(TODAY, 99) },
    { unusedQty: '80', usedUpOn: null },
  ]);
});

test('a forecast of fractional quantities has no floating-point residue', () => {
  expect(forecastBatches([buildBatch('a', 1.005, 2)], 0.1, TODAY)).toMatchObject([
    { unusedQty: '0.705' },
  ]);
});

test.for([
  [-2, 90],
  [-30, 42],
  [-400, 14],
])('1,260 used since day %i is %s a day', ([offset, expected]) => {
  expect(calculateDailyUse('1260', shiftDay(TODAY, offset), TODAY)).toBe(expected);
});

test('the reorder plan ignores stock that expires first, and rounds up to packs', () => {
  const dailyUse = 2;
  const forecasts = forecastBatches([buildBatch('a', 500, 4)], dailyUse, TODAY);
  expect(planReorder({ reorderLevel: '10', packSize: '24' }, forecasts, dailyUse, TODAY)).toEqual({
    daysOfCover: 5,
    countedQty: '10',
    suggestedQty: '72',
  });
});

test('an unused item with long-dated stock needs no order', () => {
  const forecasts = forecastBatches([buildBatch('a', 50, 400)], 0, TODAY);
  expect(planReorder({ reorderLevel: '10', packSize: null }, forecasts, 0, TODAY)).toBeNull();
});

test.for([
  ['黑顺片', '附子'],
  ['白附片', '附子'],
  ['炙甘草', '甘草'],
  ['醋京大戟', '大戟'],
  ['半夏（姜制）', '半夏'],
  ['白附子', null],
  ['香附子', null],
  ['土贝母', null],
  ['灯盏细辛', null],
])('suggests for %s the herb group %s', ([name, expected]) => {
  expect(suggestHerbGroup(name)).toBe(expected);
});
