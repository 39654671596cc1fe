import type { LocalizedText } from '@loquat/domain/common/language';
import { describeIssue } from '@loquat/domain/common/validationMessages';
import { getErrorText, type ErrorArguments, type ErrorCode } from '@loquat/domain/errors';
import type { z } from 'zod';

const MAX_REPORTED_FIELDS = 50;

/** An expected failure with a typed code. The error middleware converts it to HTTP. */
export class DomainError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: ErrorCode;
  readonly details: unknown;

  constructor(code: Code, ...[details]: ErrorArguments<Code>) {
    super(getErrorText(code, details).en);
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(path: string, text: LocalizedText): DomainError {
  return new DomainError('INVALID_INPUT', { fields: [{ path, text, message: text.en }] });
}

/** A row of another clinic is reported exactly like a missing one. */
export function requireFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new DomainError('NOT_FOUND');
  return row;
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const fields = result.error.issues.slice(0, MAX_REPORTED_FIELDS).map((issue) => {
    const text = describeIssue(issue);
    return { path: issue.path.join('.'), text, message: text.en };
  });
  throw new DomainError('INVALID_INPUT', { fields });
}
