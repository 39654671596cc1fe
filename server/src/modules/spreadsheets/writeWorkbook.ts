import type { Language } from '@loquat/domain/common/language';
import type { ColumnDefinition } from '@loquat/domain/spreadsheets/columns';
import writeExcelFile from 'write-excel-file/node';

const COLUMN_WIDTH = 16;

/** Text cells are typed and formatted as text, so that "=1+1" or "007" stays as it was written. */
function createCell(value: string | number | null | undefined, isNumeric = false) {
  if (value === null || value === undefined || value === '') return null;
  return isNumeric
    ? { type: Number, value: Number(value) }
    : { type: String, value: String(value), format: '@' };
}

export function writeWorkbook<Column extends string>(
  columns: Record<Column, Omit<ColumnDefinition, 'aliases'>>,
  rows: Partial<Record<NoInfer<Column>, string | number | null>>[],
  language: Language,
): Promise<Buffer> {
  const keys = Object.keys(columns) as Column[];
  const headingRow = keys.map((key) => ({
    value: columns[key].label[language],
    fontWeight: 'bold' as const,
  }));
  const dataRows = rows.map((row) =>
    keys.map((key) => createCell(row[key], columns[key].isNumeric)),
  );
  const options = { columns: keys.map(() => ({ width: COLUMN_WIDTH })), stickyRowsCount: 1 };
  return writeExcelFile([headingRow, ...dataRows], options).toBuffer();
}
