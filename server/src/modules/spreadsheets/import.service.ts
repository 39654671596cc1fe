import type { CheckedRow, SourceRow } from '@loquat/domain/spreadsheets/spreadsheet.api';
import type { ClinicContext } from '../../shared/context';
import { DomainError } from '../../shared/errors';
import { hashSecret } from '../../shared/secrets';
import { findImportTime } from './importedFile.model';
import { readTable, type Columns } from './readTable';

export function createPreviewHandler<Row>(
  columns: Columns,
  checkRows: (context: ClinicContext, input: { rows: SourceRow[] }) => Promise<{ rows: Row[] }>,
) {
  return async (context: ClinicContext, { file }: { file: Uint8Array }) => {
    const { rows, ignoredHeadings } = await readTable(file, columns);
    // Of the cells, not the bytes, so that a file that was only saved again is still recognized.
    const fingerprint = hashSecret(JSON.stringify(rows.map((row) => row.cells)));
    const importedAt = await findImportTime(context, fingerprint);
    return { ...(await checkRows(context, { rows })), ignoredHeadings, fingerprint, importedAt };
  };
}

export function requireNoProblems(checked: readonly { row: CheckedRow }[]): void {
  for (const { row } of checked) {
    const problem = row.problems[0]?.text;
    if (problem)
      throw new DomainError('IMPORT_HAS_PROBLEMS', { rowNumber: row.rowNumber, problem });
  }
}
