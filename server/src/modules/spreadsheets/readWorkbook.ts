import { buffer } from 'node:stream/consumers';
import { Decimal } from '@loquat/domain/common/decimal';
import { MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from '@loquat/domain/spreadsheets/limits';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { DomainError } from '../../shared/errors';
import { applyZeroPadding } from './zeroPadding';

const EXCEL_SIGNIFICANT_DIGITS = 15;
const MAX_GRID_CELL_COUNT = MAX_ROW_COUNT * 250;
const FILLED_CELL_REFERENCE = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** The parser allocates the whole rectangle up to the farthest filled cell. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, column = '', row] of xml.matchAll(FILLED_CELL_REFERENCE)) {
    const columnNumber = [...column].reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
      0,
    );
    columnCount = Math.max(columnCount, columnNumber);
    rowCount = Math.max(rowCount, Number(row));
  }
  return rowCount * columnCount;
}

/** yauzl verifies each entry's declared size, so the parser receives only data within the limits. */
async function unpackWithinLimits(file: Buffer) {
  const archive = await yauzl.fromBufferPromise(file);
  const entries: Record<string, Buffer> = {};
  let unpackedBytes = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new DomainError('SPREADSHEET_TOO_LARGE');
    const content = await buffer(await archive.openReadStreamPromise(entry));
    cellCount += countGridCells(content.toString('latin1'));
    if (cellCount > MAX_GRID_CELL_COUNT) throw new DomainError('SPREADSHEET_TOO_LARGE');
    entries[entry.fileName] = content;
  }
  return entries;
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  if (typeof cell === 'number') {
    return new Decimal(cell).toSignificantDigits(EXCEL_SIGNIFICANT_DIGITS).toFixed();
  }
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

export async function readWorkbook(file: Buffer) {
  try {
    const entries = applyZeroPadding(await unpackWithinLimits(file));
    const sheets = await readExcelFile(Buffer.from(zipSync(entries, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('SPREADSHEET_UNREADABLE');
  }
}
