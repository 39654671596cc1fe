import { expect, test } from 'vitest';
import { suggestHerbGroup } from '../../pharmacy/herbGroups';
import { matchesAllergy } from '../allergies';
import { reviewPrescriptionDrafts } from '../draftReview';
import { findSafetyWarnings } from '../safetyWarnings';
import { findDuplicateHerbs, findShortages } from '../warnings';

const buildHerb = (name, maxDose = null) => ({
  id: name,
  name,
  unit: 'g',
  maxDose,
  herbGroup: suggestHerbGroup(name),
});

function listWarningKinds(item, doses, otherItems = []) {
  const lines = doses.map((dose) => ({ item, dose }));
  return findSafetyWarnings({ type: 'herbal', lines }, [item, ...otherItems], '').map(
    (warning) => warning.kind,
  );
}

test.for([
  ['herbal', ['a']],
  ['western', []],
])('a repeated item in a %s prescription gives the duplicates %j', ([type, expected]) => {
  const lines = [{ itemId: 'a' }, { itemId: 'b' }, { itemId: 'a' }];
  expect([...findDuplicateHerbs({ type, lines })]).toEqual(expected);
});

test.for([
  ['4.001', [['a', '0.001']]],
  ['4', []],
])('lines of 6 and %s against a stock of 10 give the shortages %j', ([qty, expected]) => {
  const demands = [
    { itemId: 'a', qty: '6' },
    { itemId: 'a', qty },
  ];
  expect([...findShortages(demands, new Map([['a', { usableQty: '10' }]]))]).toEqual(expected);
});

test.for([
  ['黑顺片', '法半夏', ['incompatible']],
  ['海藻', '炙甘草', ['incompatible']],
  ['白附子', '法半夏', []],
  ['党参', '五灵脂', []],
])('%s with %s gives %j', ([name, otherName, expected]) => {
  expect(listWarningKinds(buildHerb(name), ['1'], [buildHerb(otherName)])).toEqual(expected);
});

test.for([
  [['3.001'], ['overDose']],
  [['2', '2'], ['overDose']],
  [['3'], []],
])('the doses %j against a maximum of 3 give %j', ([doses, expected]) => {
  expect(listWarningKinds(buildHerb('细辛', '3'), doses)).toEqual(expected);
});

test.for([
  ['青霉素过敏', 'Amoxicillin'],
  ['Penicillin', '阿莫西林胶囊'],
  ['头孢类', 'Cefuroxime'],
  ['sulfa drugs', '复方新诺明'],
  ['对布洛芬过敏', '布洛芬缓释胶囊'],
  ['IBUPROFEN, shellfish', 'Ibuprofen SR'],
  ['否认食物过敏，青霉素过敏', '阿莫西林'],
  ['否认食物过敏青霉素过敏', '阿莫西林'],
  ['白及', '白及粉'],
  ['碘过敏', '碘伏'],
])('the allergy "%s" matches %s', ([allergies, name]) => {
  expect(matchesAllergy(allergies, name)).toBe(true);
});

test.for([
  ['青霉素过敏', '阿奇霉素'],
  ['青霉素过敏', '呋喃西林'],
  ['sulfa drugs', 'Ferrous sulfate'],
  ['Aspirin tablets', 'Loratadine tablets'],
  ['否认青霉素过敏史', '阿莫西林'],
  ['无', '无花果'],
  ['', 'Amoxicillin'],
])('the allergy "%s" does not match %s', ([allergies, name]) => {
  expect(matchesAllergy(allergies, name)).toBe(false);
});

test.for([
  ['western', true],
  ['herbal', false],
])(
  "a %s line whose item is on the visit's other prescription is a duplicate: %s",
  ([type, expected]) => {
    const draft = { type, packets: '1', lines: [{ itemId: 'a' }] };
    const context = { itemsById: new Map(), allergies: '', existingItemIds: ['a'] };
    expect(reviewPrescriptionDrafts([draft], context)[0].lines[0].isDuplicate).toBe(expected);
  },
);
