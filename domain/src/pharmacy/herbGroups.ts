/** The herb groups of the incompatibility check, each with the names it is also sold as. */
const ALIASES_BY_GROUP = {
  川乌: '生川乌 川乌头 乌头',
  草乌: '生草乌 草乌头',
  附子: '生附子 炮附子 熟附子 盐附子 附片 熟附片 黑顺片 白附片 淡附片 炮附片 黑附片 天雄 炮天雄',
  半夏: '生半夏 法半夏 姜半夏 清半夏 半夏曲 姜夏 清夏 竹沥半夏 京半夏 法夏',
  瓜蒌: '全瓜蒌 栝楼 瓜蒌皮 瓜蒌子 瓜蒌仁 瓜蒌霜 蒌仁 蒌皮',
  天花粉: '栝楼根 瓜蒌根',
  贝母: '川贝母 川贝 浙贝母 浙贝 象贝 平贝母 平贝 伊贝母 湖北贝母 川贝粉 松贝 青贝 炉贝 大贝',
  白蔹: '白敛',
  白及: '白芨 白及粉',
  甘草: '生甘草 甘草片 粉甘草 甘草梢 国老 炙草',
  海藻: '',
  大戟: '京大戟 红大戟 红芽大戟',
  甘遂: '生甘遂',
  芫花: '',
  藜芦: '黑藜芦',
  人参: '生晒参 红参 高丽参 野山参 人参片 红参片 白参 糖参 林下参 人参须 参须',
  人参叶: '',
  西洋参: '花旗参',
  党参: '潞党参 党参片 米炒党参',
  丹参: '紫丹参',
  玄参: '元参',
  沙参: '南沙参 北沙参',
  苦参: '',
  细辛: '辽细辛 北细辛',
  芍药: '白芍 生白芍 赤芍 赤芍药 杭白芍',
  硫黄: '硫磺',
  芒硝: '朴硝 牙硝 马牙硝 皮硝 玄明粉 元明粉',
  水银: '',
  砒霜: '砒石 信石 红砒 白砒',
  狼毒: '生狼毒',
  密陀僧: '',
  巴豆: '生巴豆 巴豆霜 巴豆仁',
  牵牛子: '牵牛 黑丑 白丑 二丑',
  丁香: '公丁香 母丁香',
  郁金: '广郁金 川郁金 温郁金',
  犀角: '犀牛角',
  三棱: '京三棱 荆三棱',
  肉桂: '官桂 桂心 肉桂粉 紫油桂',
  赤石脂: '',
  五灵脂: '灵脂米',
};

export type HerbGroup = keyof typeof ALIASES_BY_GROUP;
export const HERB_GROUPS = Object.keys(ALIASES_BY_GROUP) as [HerbGroup, ...HerbGroup[]];

const GROUP_BY_NAME = new Map<string, HerbGroup>();
for (const group of HERB_GROUPS) {
  const aliases = ALIASES_BY_GROUP[group].split(' ').filter(Boolean);
  for (const name of [group, ...aliases]) GROUP_BY_NAME.set(name, group);
}

const PROCESSING_PREFIX = /^[炒制炙酒醋蜜煅蒸]+/;
const BRACKETED_REMARK = /\([^()]*\)|\s/g;

/** Matches whole names only: by substring, 白附子 would be mistaken for 附子. */
export function suggestHerbGroup(itemName: string): HerbGroup | null {
  const name = itemName.normalize('NFKC').replace(BRACKETED_REMARK, '');
  return GROUP_BY_NAME.get(name) ?? GROUP_BY_NAME.get(name.replace(PROCESSING_PREFIX, '')) ?? null;
}
