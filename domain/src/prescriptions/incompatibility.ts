import type { HerbGroup } from '../pharmacy/herbGroups';

type Rule = '十八反' | '十九畏';

const INCOMPATIBLE_GROUPS: [Rule, HerbGroup[], HerbGroup[]][] = [
  ['十八反', ['川乌', '草乌', '附子'], ['半夏', '瓜蒌', '天花粉', '贝母', '白蔹', '白及']],
  ['十八反', ['甘草'], ['海藻', '大戟', '甘遂', '芫花']],
  ['十八反', ['藜芦'], ['人参', '人参叶', '西洋参', '党参', '丹参', '玄参', '沙参', '苦参']],
  ['十八反', ['藜芦'], ['细辛', '芍药']],
  ['十九畏', ['硫黄', '三棱'], ['芒硝']],
  ['十九畏', ['水银'], ['砒霜']],
  ['十九畏', ['狼毒'], ['密陀僧']],
  ['十九畏', ['巴豆'], ['牵牛子']],
  ['十九畏', ['丁香'], ['郁金']],
  ['十九畏', ['川乌', '草乌'], ['犀角']],
  ['十九畏', ['肉桂'], ['赤石脂']],
  ['十九畏', ['人参'], ['五灵脂']],
];

export function findIncompatibilityRule(first: HerbGroup, second: HerbGroup): Rule | undefined {
  const match = INCOMPATIBLE_GROUPS.find(
    ([, left, right]) =>
      (left.includes(first) && right.includes(second)) ||
      (left.includes(second) && right.includes(first)),
  );
  return match?.[0];
}
