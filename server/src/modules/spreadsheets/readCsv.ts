import type { ColumnDefinition } from '@loquat/domain/spreadsheets/columns';
import { findHeadingRow } from '@loquat/domain/spreadsheets/headings';
import { maxBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import { DomainError } from '../../shared/errors';

const DELIMITERS = [',', '\t', ';', '|', '，'];
const ENCODINGS = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'gb18030',
  'windows-1252',
];

export function readCsv(file: Buffer, columns: Record<string, ColumnDefinition>): string[][] {
  const { encoding } = jschardet.detect(file, { detectEncodings: ENCODINGS, minimumThreshold: 0 });
  if (!encoding) throw new DomainError('SPREADSHEET_UNREADABLE');
  const text = iconv.decode(file, encoding.replace(/-sig$/i, '')).replace(/\r\n?/g, '\n');

  // Title rows mislead a statistical guess, so the delimiter is the one that reveals the headings.
  const delimiter = maxBy(DELIMITERS, (candidate) => {
    const firstRows = Papa.parse<string[]>(text, { delimiter: candidate, preview: 50 }).data;
    return findHeadingRow(firstRows, columns)?.matches.length ?? 0;
  });
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: (cell) => cell.trim(),
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new DomainError('SPREADSHEET_UNCLOSED_QUOTE', { rowNumber: (quoteError.row ?? 0) + 1 });
  }
  return data;
}
