import type { FieldError } from '@loquat/domain/common/common.errors';
import type { LocalizedText } from '@loquat/domain/common/language';
import { ERRORS, getErrorText, type ErrorCode } from '@loquat/domain/errors';
import { isAxiosError } from 'axios';

const CLIENT_ERRORS = {
  UNREACHABLE: { en: 'The server cannot be reached.', zh: '无法连接服务器。' },
  TIMEOUT: { en: 'The server took too long to answer.', zh: '服务器响应超时。' },
  UNEXPECTED: { en: 'Something went wrong.', zh: '出错了。' },
};
type FailureCode = ErrorCode | keyof typeof CLIENT_ERRORS;

function isServerCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && code in ERRORS;
}

export class RequestFailure extends Error {
  readonly code: FailureCode;
  readonly details: unknown;
  readonly text: LocalizedText;

  constructor(code: FailureCode, details?: unknown) {
    super(`Request failed with ${code}`);
    this.code = code;
    this.details = details;
    this.text = isServerCode(code) ? getErrorText(code, details) : CLIENT_ERRORS[code];
  }

  /** True unless the server refused the request itself. A write may have been applied. */
  get isRetryable(): boolean {
    return !isServerCode(this.code) || ERRORS[this.code].status >= 429;
  }

  get fieldErrors(): FieldError[] {
    return this.code === 'INVALID_INPUT' ? (this.details as { fields: FieldError[] }).fields : [];
  }
}

export function toRequestFailure(error: unknown): RequestFailure {
  if (error instanceof RequestFailure) return error;
  if (!isAxiosError<unknown>(error)) return new RequestFailure('UNEXPECTED');
  if (error.code === 'ETIMEDOUT') return new RequestFailure('TIMEOUT');

  // Anything but our JSON envelope comes from a proxy or a captive portal.
  const { data, headers } = error.response ?? {};
  if (!String(headers?.['content-type']).includes('json')) return new RequestFailure('UNREACHABLE');
  const body: unknown =
    data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
  const { code, details } = body as { code?: unknown; details?: unknown };
  return new RequestFailure(isServerCode(code) ? code : 'UNEXPECTED', details);
}
