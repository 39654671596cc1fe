import { normalizeTypedText } from './fields';

/** Applied to both the stored search text and the query, so that spacing and case never matter. */
export function normalizeSearchTerm(text: string): string {
  return normalizeTypedText(text).toLowerCase().replace(/[\s-]/g, '');
}

function rankMatch(searchText: string, term: string): number {
  const tokens = searchText.split(' ');
  if (tokens.includes(term)) return 0;
  return tokens.some((token) => token.startsWith(term)) ? 1 : 2;
}

/** Returns exact matches first, then prefix matches, then substring matches. `isPreferred` breaks ties. */
export function searchRows<Row extends { searchText: string }>(
  rows: readonly Row[],
  query: string,
  isPreferred: (row: Row) => boolean = () => true,
): Row[] {
  const term = normalizeSearchTerm(query);
  if (!term) return [];
  return rows
    .filter((row) => row.searchText.includes(term))
    .map((row) => ({
      row,
      rank: rankMatch(row.searchText, term),
      preference: Number(isPreferred(row)),
    }))
    .sort((left, right) => left.rank - right.rank || right.preference - left.preference)
    .map(({ row }) => row);
}
