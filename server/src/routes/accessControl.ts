import type { Access } from '@loquat/domain/common/endpoint';
import { hasPermission, type Permission } from '@loquat/domain/staff/permissions';
import type { RequestHandler, Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import { findIdentity } from '../modules/auth/session.model';
import type { Dependencies, Identity } from '../shared/context';
import { DomainError } from '../shared/errors';
import { hashSecret } from '../shared/secrets';

export function getIdentity(response: Response): Identity {
  return response.locals.identity as Identity;
}

function checkPermission(permission: Permission): RequestHandler {
  return (_request, response, next) => {
    const { staff } = getIdentity(response);
    if (!staff || !hasPermission(staff, permission)) throw new DomainError('FORBIDDEN');
    next();
  };
}

/** Returns a function that gives the middlewares which enforce an endpoint's `access`. */
export function createAccessControl({ db, getNow, settings }: Dependencies) {
  // Reads the database on every request, so that a role change or deactivation acts at once.
  const authenticate: RequestHandler = async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const identity = token && (await findIdentity({ db, now: getNow() }, hashSecret(token)));
    if (!identity) throw new DomainError('UNAUTHENTICATED');
    response.locals.identity = identity;
    next();
  };

  const limitRequestRate = rateLimit({
    windowMs: 60_000,
    limit: settings.RATE_LIMIT_PER_MINUTE,
    keyGenerator: (_request, response) => getIdentity(response).user.id,
    handler: (_request, response, next) => {
      const retryAfterSeconds = Number(response.getHeader('Retry-After'));
      next(new DomainError('RATE_LIMITED', { retryAfterSeconds }));
    },
  });

  return (access: Access): RequestHandler[] => {
    if (access === 'public') return [];
    if (access === 'user') return [authenticate, limitRequestRate];
    return [authenticate, limitRequestRate, checkPermission(access)];
  };
}
