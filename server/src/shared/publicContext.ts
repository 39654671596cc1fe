import type { IncomingMessage } from 'node:http';
import type { Request } from 'express';
import type { Dependencies, PublicContext } from './context';

/** Filled by the JSON body parser: a signature covers the bytes as they were sent. */
export const rawBodies = new WeakMap<IncomingMessage, Buffer>();

export function createPublicContext(dependencies: Dependencies, request: Request): PublicContext {
  return {
    db: dependencies.db,
    now: dependencies.getNow(),
    dependencies,
    ipAddress: request.ip ?? '',
    publicUrl: dependencies.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`,
    rawRequest: { headers: request.headers, body: rawBodies.get(request) ?? '' },
  };
}
