import { expect, test } from 'vitest';
import { expiryField } from '../expiryField';

const getProblem = (text) => expiryField.safeParse(text).error.issues[0].params.text.en;

test.for([
  '2027-05-31',
  '2027年05月',
  '2027年5月31日',
  '有效期至2027年05月',
  '2027.05',
  '2027.05.',
  '2027/05',
  '2027-05',
  '2027/5/31',
  '202705',
  '20270531',
  '05/2027',
  '2027-05-31 00:00:00',
  '２０２７．０５',
  '31/05/2027',
  '5/31/2027',
  '31 May 2027',
  'May 31, 2027',
])('reads %s as 31 May 2027', (text) => {
  expect(expiryField.parse(text)).toBe('2027-05-31');
});

test.for([
  ['失效期2027年05月', '2027-04-30'],
  ['失效期：2027-05-10', '2027-05-09'],
  ['2028.02', '2028-02-29'],
  ['2027.10', '2027-10-31'],
])('reads %s as %s', ([text, expected]) => {
  expect(expiryField.parse(text)).toBe(expected);
});

test.for(['2027.1', '9/10/2027', '270531', '27-05-31'])('asks about the ambiguous %s', (text) => {
  expect(getProblem(text)).toContain('more than one date');
});

test.for(['2027-02-30', '2027-13', '24个月', 'soon'])('refuses %s', (text) => {
  expect(getProblem(text)).toContain('is not a date');
});
