import { normalizeTypedText } from '../common/fields';
import type { ItemInput } from '../pharmacy/item.api';
import { CURRENCY_MARK } from './headings';

export const GRAMS_PER_UNIT = new Map([
  ['g', '1'],
  ['斤', '500'],
  ['kg', '1000'],
]);

export function normalizeUnit(unit: string): string {
  const singular = normalizeTypedText(unit)
    .toLowerCase()
    .replace(/(?<=x|ch)es$|(?<=[a-z]{2})s$/, '');
  if (['克', 'gram'].includes(singular)) return 'g';
  return ['千克', '公斤', 'kilogram'].includes(singular) ? 'kg' : singular;
}

/** How many of the item's own units one `unit` holds. Null if that is unknown. */
export function getUnitFactor(
  unit: string,
  item: Pick<ItemInput, 'unit' | 'packName' | 'packSize'>,
): string | null {
  const normalized = normalizeUnit(unit);
  if (!normalized) return item.packSize ? null : '1';
  if (normalized === normalizeUnit(item.unit)) return '1';
  if (normalized === normalizeUnit(item.packName ?? '')) return item.packSize ?? null;
  return normalizeUnit(item.unit) === 'g' ? (GRAMS_PER_UNIT.get(normalized) ?? null) : null;
}

/** Splits "10盒" or "¥12.5/kg" into its number and its unit. */
export function splitNumberAndUnit(text: string): { number: string; unit: string } {
  const plainText = normalizeTypedText(text).replace(CURRENCY_MARK, '').trim();
  const [, number = plainText, unit = ''] = /^([\d., ]*\d)[ /]*(\p{L}+)$/u.exec(plainText) ?? [];
  return { number, unit };
}
