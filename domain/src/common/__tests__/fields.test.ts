import { expect, test } from 'vitest';
import { calculateAmount } from '../decimal';
import { phoneField, quantityField } from '../fields';
import { formatMoney } from '../formatting';
import { searchRows } from '../search';

test.for([
  [' １２．５ ', '12.5'],
  ['0。5', '0.5'],
  ['.50', '0.5'],
  ['1,200', '1200'],
  [3, '3'],
])('reads the quantity %j as %s', ([input, expected]) => {
  expect(quantityField.parse(input)).toBe(expected);
});

test.for(['', '-1', '1,2', '1e3', '0.0001', 'NaN', '100000001'])(
  'refuses the quantity %j',
  (input) => {
    expect(quantityField.safeParse(input).success).toBe(false);
  },
);

test.for(['138 0013 8000', '１３８－００１３－８０００', '+86 13800138000', '008613800138000'])(
  'reads the phone %s',
  (input) => {
    expect(phoneField.parse(input)).toBe('+8613800138000');
  },
);

test('rounds an amount half up, without float error', () => {
  expect(calculateAmount('1', '1.005')).toBe('1.01');
});

test('formats money with grouping, and keeps the decimals of a unit price', () => {
  expect(['1284.5', '0.0425'].map((value) => formatMoney(value, 'CNY'))).toEqual([
    '¥1,284.50',
    '¥0.0425',
  ]);
});

test('ranks exact initials before a prefix, and a prefix before a substring', () => {
  const rows = ['xdz', 'dzy', 'dz', 'hq'].map((searchText) => ({ searchText }));
  expect(searchRows(rows, 'DZ').map((row) => row.searchText)).toEqual(['dz', 'dzy', 'xdz']);
});

test.for(['1380013800', '138001380000', '13800138000.0'])('refuses the phone %s', (input) => {
  expect(phoneField.safeParse(input).success).toBe(false);
});

test('an exact match outranks a preferred substring match', () => {
  const rows = [
    { searchText: 'lhqwjn', isPreferred: true },
    { searchText: 'hq', isPreferred: false },
  ];
  expect(searchRows(rows, 'hq', (row) => row.isPreferred)[0].searchText).toBe('hq');
});
