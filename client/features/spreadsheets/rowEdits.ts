import type { CheckedRow, SourceRow } from '@loquat/domain/spreadsheets/spreadsheet.api';

/** The other rows that have `row`'s first problem, caused by the same text. */
export function findSimilarRows(rows: CheckedRow[], row: CheckedRow): Set<CheckedRow> {
  const [problem] = row.problems;
  if (!problem) return new Set();
  const hasSameProblem = ({ cells, problems }: CheckedRow) =>
    cells[problem.column] === row.cells[problem.column] &&
    problems.some(({ column }) => column === problem.column);
  return new Set(rows.filter((other) => other !== row && hasSameProblem(other)));
}

/** Similar rows take only the cell that had the problem. */
export function applyRowEdit(
  rows: CheckedRow[],
  row: CheckedRow,
  cells: SourceRow['cells'],
  appliesToSimilarRows: boolean,
): SourceRow[] {
  const similarRows = appliesToSimilarRows ? findSimilarRows(rows, row) : new Set();
  const column = row.problems[0]?.column ?? '';
  return rows.map((other) => {
    if (other === row) return { ...row, cells };
    return similarRows.has(other)
      ? { ...other, cells: { ...other.cells, [column]: cells[column] } }
      : other;
  });
}

/** Brings back the rows that were left out, and keeps the edits of the others. */
export function restoreRows(originalRows: SourceRow[], rows: SourceRow[]): SourceRow[] {
  const rowsByNumber = new Map(rows.map((row) => [row.rowNumber, row]));
  return originalRows.map((row) => rowsByNumber.get(row.rowNumber) ?? row);
}
