import { normalizeSearchTerm } from '@loquat/domain/common/search';
import { pinyin, polyphonic } from 'pinyin-pro';

/** Bounds the text's size, which must fit a B-tree index entry, however long the name is. */
const MAX_SYLLABLES_IN_VARIANTS = 200;

function combineReadings(readingsPerSyllable: string[][]): string[] {
  const maxVariantCount = Math.max(1, MAX_SYLLABLES_IN_VARIANTS / readingsPerSyllable.length);
  let variants = [''];
  for (const readings of readingsPerSyllable) {
    const distinctReadings = [...new Set(readings)];
    variants = variants
      .flatMap((prefix) => distinctReadings.map((reading) => prefix + reading))
      .slice(0, maxVariantCount);
  }
  return variants;
}

function joinSearchTokens(name: string, readingsPerSyllable: string[][]): string {
  const initials = readingsPerSyllable.map((readings) => readings.map(([initial = '']) => initial));
  const tokens = [...combineReadings(readingsPerSyllable), ...combineReadings(initials), name];
  return [...new Set(tokens.map(normalizeSearchTerm))].join(' ');
}

/** Space-separated pinyin, initials and name. Pinyin is first, so it sorts alphabetically. */
export function buildPersonSearchText(name: string): string {
  const syllables = pinyin(name, {
    toneType: 'none',
    surname: 'head',
    nonZh: 'consecutive',
    v: true,
  }).split(/\s+/);
  return joinSearchTokens(
    name,
    syllables.map((syllable) => [syllable]),
  );
}

/** Includes every reading of each character, because the default is wrong for herbs like 阿胶. */
export function buildItemSearchText(name: string): string {
  const segments = name.match(/\p{Script=Han}|[^\p{Script=Han}\s]+/gu) ?? [];
  const readingsPerSyllable = segments.map((segment) =>
    /\p{Script=Han}/u.test(segment)
      ? polyphonic(segment, { toneType: 'none', type: 'array', v: true }).flat()
      : [segment],
  );
  return joinSearchTokens(name, readingsPerSyllable);
}
