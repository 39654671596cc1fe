import { expect, test } from 'vitest';
import { maskName } from '../../queue/maskName';
import { formatAge } from '../age';

test.for([
  ['1975-01-14', '51岁'],
  ['1975-01-13', '52岁'],
  ['2025-06-13', '19个月'],
  ['2027-01-01', '12天'],
])('born on %s is %s old on 13 January 2027', ([birthDate, expected]) => {
  expect(formatAge(birthDate, '2027-01-13', 'zh')).toBe(expected);
});

test.for([
  ['王芳', '王*'],
  ['欧阳小芳', '欧*芳'],
  ['Wang Fang', 'W* F*'],
  ['王', '*'],
])('masks %s as %s', ([name, expected]) => {
  expect(maskName(name)).toBe(expected);
});
