import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern, never the URL, which can hold search text or a secret link. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.once('finish', () => {
      const entry = {
        requestId,
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        elapsedMs: Math.round(performance.now() - startedAt),
      };
      logger[entry.status >= 400 ? 'info' : 'debug'](entry, 'Request finished');
    });
    next();
  };
}
