import { Decimal } from '../common/decimal';
import { normalizeTypedText } from '../common/fields';
import type { ItemInput } from '../pharmacy/item.api';
import { GRAMS_PER_UNIT, normalizeUnit } from './units';

const CONTAINER_UNIT = /^(盒|瓶|袋|包|板|box|bottle|bag|pack)$/;
const PIECE_COUNT =
  /(?:^| ?[*x×] ?)([1-9]\d{0,4}) ?([粒片丸袋支贴枚包瓶个只]|tablet|capsule|sachet|piece)s?(?:(?:\/板)?[*x×]([1-9]\d?)板)?(?:\/(\p{L}+))?$/iu;
const BAG_WEIGHT = /^(\d{1,5}(?:\.\d{1,3})?) ?(\p{L}+)\/(?:袋|包|bag)$/iu;
/** A lighter bag is a single dose of granules, not a bag of loose herb. */
const MIN_HERB_BAG_GRAMS = 100;

export type PackContents = Pick<ItemInput, 'unit'> & {
  packName: string;
  packSize: string;
  /** The strength without the pack's count. */
  strength: string;
};

function readHerbBag(strength: string, packName: string): PackContents | null {
  const [, weight = '0', weightUnit = ''] = BAG_WEIGHT.exec(strength) ?? [];
  const grams = new Decimal(weight).times(GRAMS_PER_UNIT.get(normalizeUnit(weightUnit)) ?? 0);
  if (grams.lt(MIN_HERB_BAG_GRAMS) || !strength.endsWith(packName)) return null;
  return { unit: 'g', packName, packSize: grams.toFixed(), strength: '' };
}

/**
 * What one `rowUnit` holds, if it is a pack: suppliers sell 0.25g*24粒 by the 盒 and herbs by the
 * kilogram, and doctors prescribe capsules and grams.
 */
export function readPackContents(strengthText: string, rowUnit: string): PackContents | null {
  const packName = normalizeUnit(rowUnit);
  const grams = GRAMS_PER_UNIT.get(packName);
  if (grams && packName !== 'g')
    return { unit: 'g', packName, packSize: grams, strength: strengthText };
  if (!CONTAINER_UNIT.test(packName)) return null;

  const text = normalizeTypedText(strengthText);
  const match = PIECE_COUNT.exec(text);
  if (!match) return readHerbBag(text, packName);
  const [, count, unit = '', stripCount = 1, container = packName] = match;
  const describesRowUnit = normalizeUnit(container) === packName && (packName !== '板' || match[4]);
  if (!describesRowUnit || unit === packName) return null;
  const packSize = String(Number(count) * Number(stripCount));
  return { unit: unit.toLowerCase(), packName, packSize, strength: text.slice(0, match.index) };
}
