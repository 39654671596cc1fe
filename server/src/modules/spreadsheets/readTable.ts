import type { ColumnDefinition } from '@loquat/domain/spreadsheets/columns';
import { extractDataRows } from '@loquat/domain/spreadsheets/dataRows';
import { findHeadingRow } from '@loquat/domain/spreadsheets/headings';
import { MAX_CELL_LENGTH, MAX_ROW_COUNT } from '@loquat/domain/spreadsheets/limits';
import { uniqBy } from 'es-toolkit';
import { DomainError } from '../../shared/errors';
import { readWorkbook } from './readWorkbook';

export type Columns = Record<string, ColumnDefinition> & { name: ColumnDefinition };

const ZIP_SIGNATURE = '504b0304';
const LEGACY_EXCEL_SIGNATURE = 'd0cf11e0';

async function readSheets(file: Buffer, columns: Columns) {
  const signature = file.toString('hex', 0, 4);
  // Many systems export an HTML or XML table under the name .xls.
  const isMarkup = file.toString('utf8', 0, 100).trimStart().startsWith('<');
  if (signature === LEGACY_EXCEL_SIGNATURE || isMarkup) {
    throw new DomainError('SPREADSHEET_LEGACY_FORMAT');
  }
  if (signature === ZIP_SIGNATURE) return readWorkbook(file);
  // Loaded on demand, because the encoding detector's models take memory that most days never need.
  const { readCsv } = await import('./readCsv');
  return [{ name: '', grid: readCsv(file, columns) }];
}

function extractTable(grid: string[][], columns: Columns) {
  const filledRows = grid.filter((row) => row.some(Boolean));
  const hasOversizedCell = filledRows.some((row) =>
    row.some((cell) => cell.length > MAX_CELL_LENGTH),
  );
  // Twice the limit allows for title, subtotal and repeated heading rows.
  if (filledRows.length > MAX_ROW_COUNT * 2 || hasOversizedCell) {
    throw new DomainError('SPREADSHEET_TOO_LARGE');
  }

  const headingRow = findHeadingRow(grid, columns);
  if (!headingRow) return undefined;
  const matches = uniqBy(headingRow.matches, (match) => match.column);
  const repeated = headingRow.matches.find((match) =>
    matches.some(
      (best) => best !== match && best.column === match.column && best.rank === match.rank,
    ),
  );
  if (repeated)
    throw new DomainError('SPREADSHEET_HEADING_REPEATED', { heading: repeated.heading });

  const rows = extractDataRows(grid, headingRow.rowIndex, matches, columns);
  if (rows.length > MAX_ROW_COUNT) throw new DomainError('SPREADSHEET_TOO_LARGE');
  const ignoredHeadings = (grid[headingRow.rowIndex] ?? []).filter(
    (heading, index) => heading && !matches.some((match) => match.columnIndex === index),
  );
  return { rows, ignoredHeadings };
}

/** Reads the one table of an .xlsx or CSV file, whatever its file name says. */
export async function readTable(file: Uint8Array, columns: Columns) {
  const tables = (await readSheets(Buffer.from(file), columns)).flatMap(({ name, grid }) => {
    const table = extractTable(grid, columns);
    return table ? { name, ...table } : [];
  });
  const filledTables = tables.filter((table) => table.rows.length > 0);
  if (filledTables.length > 1) {
    throw new DomainError('SPREADSHEET_SEVERAL_SHEETS', {
      names: filledTables.map(({ name }) => name),
    });
  }
  const table = filledTables[0] ?? tables[0];
  if (!table) throw new DomainError('SPREADSHEET_HEADING_MISSING', { heading: columns.name.label });
  return table;
}
