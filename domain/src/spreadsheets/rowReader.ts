import type { z } from 'zod';
import type { LocalizedText } from '../common/language';
import { describeIssue } from '../common/validationMessages';
import type { CheckedRow, SourceRow } from './spreadsheet.api';

export type RowReader<Column extends string> = ReturnType<typeof createRowReader<Column>>;

/** Validates a row's cells one by one, and collects each problem with its column. */
export function createRowReader<Column extends string>({ cells }: SourceRow) {
  const problems: CheckedRow['problems'] = [];
  const notices: LocalizedText[] = [];
  const getText = (column: Column) => cells[column]?.trim() ?? '';

  function addProblem(column: Column, text: LocalizedText): null {
    problems.push({ column, text, message: text.en });
    return null;
  }

  /** Returns null if `text` is invalid. */
  function readCell<Value>(
    column: Column,
    schema: z.ZodType<Value>,
    text = getText(column),
  ): Value | null {
    const result = schema.safeParse(text, { reportInput: true });
    if (result.success) return result.data;
    for (const issue of result.error.issues) addProblem(column, describeIssue(issue));
    return null;
  }

  function readOptionalCell<Value>(column: Column, schema: z.ZodType<Value>) {
    return getText(column) ? (readCell(column, schema) ?? undefined) : undefined;
  }

  const hasColumn = (column: Column) => column in cells;
  return { problems, notices, getText, hasColumn, addProblem, readCell, readOptionalCell };
}
