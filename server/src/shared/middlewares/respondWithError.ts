import { ERRORS } from '@loquat/domain/errors';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { translateDatabaseError } from '../../db/databaseErrors';
import { createFieldError, DomainError } from '../errors';

function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error as DomainError;
  if (!(error instanceof Error)) return new DomainError('INTERNAL_ERROR');

  // Express and its body parsers mark malformed requests with a 4xx `status`.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new DomainError('PAYLOAD_TOO_LARGE');
  if (status === 404) return new DomainError('NOT_FOUND');
  if (status < 500) {
    return createFieldError('', { en: 'The URL or body is malformed.', zh: '请求格式有误。' });
  }

  return translateDatabaseError(error) ?? new DomainError('INTERNAL_ERROR');
}

/** Sets the status and headers for `error`, and logs it if it is the server's fault. */
export function prepareErrorResponse(error: unknown, response: Response, logger: Logger) {
  const domainError = toDomainError(error);
  const { status } = ERRORS[domainError.code];
  if (status >= 500) {
    logger.error({ error, requestId: response.getHeader('X-Request-Id') }, 'Request failed');
  }
  if (domainError.code === 'RATE_LIMITED') {
    const { retryAfterSeconds } = domainError.details as { retryAfterSeconds: number };
    response.setHeader('Retry-After', retryAfterSeconds);
  }
  response.status(status);
  return domainError;
}

export function respondWithError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, details } = prepareErrorResponse(error, response, logger);
    response.json({ success: false, code, message, details });
  };
}
