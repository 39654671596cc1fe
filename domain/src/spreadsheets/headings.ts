import { normalizeTypedText } from '../common/fields';
import { INVALID_FROM_LABEL } from '../pharmacy/expiryField';
import type { ColumnDefinition } from './columns';

const MAX_TITLE_ROW_COUNT = 50;
const BRACKETED_REMARK = /[([]([^()[\]]*)[)\]]/;
export const CURRENCY_MARK = /[¥元$€£]|rmb|cny|yuan/gi;

export interface HeadingMatch {
  column: string;
  columnIndex: number;
  heading: string;
  /** Lower is better. */
  rank: number;
}

function normalizeHeading(heading: string): string {
  return normalizeTypedText(heading)
    .toLowerCase()
    .replace(BRACKETED_REMARK, '')
    .replace(/[^\p{L}\d]/gu, '');
}

/** Finds the row with a `name` heading and the most recognized headings, best matches first. */
export function findHeadingRow(grid: string[][], columns: Record<string, ColumnDefinition>) {
  const knownHeadings = new Map<string, Pick<HeadingMatch, 'column' | 'rank'>>();
  for (const [column, { label, aliases }] of Object.entries(columns)) {
    const headings = [label.zh, label.en, ...aliases.split(' ').filter(Boolean)];
    headings.forEach((heading, rank) =>
      knownHeadings.set(normalizeHeading(heading), { column, rank }),
    );
  }

  const candidates = grid.slice(0, MAX_TITLE_ROW_COUNT).map((row, rowIndex) => {
    const matches = row.flatMap((heading, columnIndex): HeadingMatch[] => {
      const known = knownHeadings.get(normalizeHeading(heading));
      return known ? [{ ...known, heading, columnIndex }] : [];
    });
    return { rowIndex, matches: matches.sort((left, right) => left.rank - right.rank) };
  });
  return candidates
    .filter(({ matches }) => matches.some((match) => match.column === 'name'))
    .sort((left, right) => right.matches.length - left.matches.length)[0];
}

/** Moves what a heading says about its values into the cell: 5 under 数量(kg) becomes "5 kg". */
export function applyHeadingToCell(cell: string, heading: string, isNumeric = false): string {
  if (!cell) return cell;
  if (heading.startsWith('失效')) return `${INVALID_FROM_LABEL} ${cell}`;
  if (!isNumeric) return cell;
  const remark = BRACKETED_REMARK.exec(normalizeTypedText(heading))?.[1] ?? '';
  return `${cell} ${remark.replace(CURRENCY_MARK, '')}`.trim();
}
