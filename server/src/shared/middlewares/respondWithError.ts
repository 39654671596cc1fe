import { ERRORS } from '@loquat/domain/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { translateDatabaseError } from '../../db/databaseErrors';
import { createFieldError, DomainError } from '../errors';

export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error as DomainError;
  if (!(error instanceof Error)) return new DomainError('INTERNAL_ERROR');

  // Express and its body parsers mark malformed requests with a 4xx `status`.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new DomainError('PAYLOAD_TOO_LARGE');
  if (status === 404) return new DomainError('NOT_FOUND');
  if (status < 500) return createFieldError('', 'The request URL or body is malformed.');

  return translateDatabaseError(error) ?? new DomainError('INTERNAL_ERROR');
}

export function respondWithError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, details } = toDomainError(error);
    const { status } = ERRORS[code];
    if (status >= 500) {
      logger.error({ error, requestId: response.getHeader('X-Request-Id') }, 'Request failed');
    }
    if (code === 'RATE_LIMITED') {
      const { retryAfterSeconds } = details as { retryAfterSeconds: number };
      response.setHeader('Retry-After', retryAfterSeconds);
    }
    response.status(status).json({ success: false, code, message, details });
  };
}
