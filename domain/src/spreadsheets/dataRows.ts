import { Decimal } from '../common/decimal';
import { normalizeTypedText } from '../common/fields';
import type { ColumnDefinition } from './columns';
import { applyHeadingToCell, type HeadingMatch } from './headings';
import type { SourceRow } from './spreadsheet.api';

const TOTAL_LABEL = /^(本页|金额)?([合总小共]计(金额|数量)?|(grand|sub)?totals?|sum)($|[:(\d])/i;
const FOOTER_LABEL =
  /^(#|(备注|注|说明|来源|[制审收验发复送][单核货收表]人?|(导出|打印)(时间|日期)|notes?|source):|(exported|printed|generated|prepared)(by|on|at))/i;
const EMPTY_MARK = /^(-+|\/|n\/?a|null)$/i;
const DECIMAL_COMMA = /\d,(\d{1,2}|\d{4})(?!\d)|^0,\d/;
const DECIMAL_POINT = /\d\.(\d{1,2}|\d{4})(?!\d)|^0\.\d/;

const SCIENTIFIC_NUMBER = /^\d(\.\d+)?e[+-]?\d{1,2}$/i;

/** Joins wrapped lines, and writes a number that a spreadsheet saved as 1.2E+03 in full. */
function normalizeCell(text: string, isNumeric = false): string {
  if (isNumeric && SCIENTIFIC_NUMBER.test(text)) return new Decimal(text).toFixed();
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

function isDataRow(row: string[], headingRow: string[]): boolean {
  const label = normalizeTypedText(row.find(Boolean) ?? '').replace(/\s/g, '');
  const isRepeatedHeading = row.join() === headingRow.join();
  return (
    /[\p{L}\p{N}]/u.test(row.join()) &&
    !isRepeatedHeading &&
    !TOTAL_LABEL.test(label) &&
    !FOOTER_LABEL.test(label)
  );
}

/** Rewrites 1.234,5 as 1234.5, but only if every number that shows its convention uses that one. */
function convertDecimalCommas(rows: SourceRow[], numericColumns: string[]): void {
  const numbers = rows.flatMap(({ cells }) => numericColumns.map((column) => cells[column] ?? ''));
  if (!numbers.some((text) => DECIMAL_COMMA.test(text))) return;
  if (numbers.some((text) => DECIMAL_POINT.test(text))) return;
  for (const { cells } of rows) {
    for (const column of numericColumns) {
      cells[column] = cells[column]?.replaceAll('.', '').replace(',', '.');
    }
  }
}

/** Returns the rows below the headings, without blank, total, footer and repeated heading rows. */
export function extractDataRows(
  grid: string[][],
  headingRowIndex: number,
  matches: HeadingMatch[],
  columns: Record<string, ColumnDefinition>,
): SourceRow[] {
  const headingRow = grid[headingRowIndex] ?? [];
  const rows: SourceRow[] = [];
  grid.forEach((row, rowIndex) => {
    if (rowIndex <= headingRowIndex || !isDataRow(row, headingRow)) return;
    const cells: SourceRow['cells'] = {};
    for (const { column, columnIndex, heading } of matches) {
      const text = normalizeCell(row[columnIndex] ?? '', columns[column]?.isNumeric);
      const isEmpty = EMPTY_MARK.test(normalizeTypedText(text));
      cells[column] = isEmpty ? '' : applyHeadingToCell(text, heading, columns[column]?.isNumeric);
    }
    if (Object.values(cells).some(Boolean)) rows.push({ rowNumber: rowIndex + 1, cells });
  });

  const numericColumns = matches
    .map((match) => match.column)
    .filter((column) => columns[column]?.isNumeric);
  convertDecimalCommas(rows, numericColumns);
  return rows;
}
