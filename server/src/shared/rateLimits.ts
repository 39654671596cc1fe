import { lockKey } from '../db/queries';
import type { DatabaseContext } from './context';
import { DomainError } from './errors';

export interface RateLimit {
  key: string;
  maxCount: number;
  /** At most one day: older events are deleted. */
  windowSeconds: number;
}

/**
 * Records one event against each sliding-window limit, or throws RATE_LIMITED. Events are rows,
 * so the limits hold across server processes. `db` must be a transaction.
 */
export async function consumeRateLimits({ db, now }: DatabaseContext, limits: RateLimit[]) {
  for (const { key, maxCount, windowSeconds } of limits) {
    await lockKey(db, key);
    const windowStart = new Date(now.getTime() - windowSeconds * 1000);
    const blockingEvent = await db
      .selectFrom('rateLimitEvents')
      .select('createdAt')
      .where('key', '=', key)
      .where('createdAt', '>', windowStart.toISOString())
      .orderBy('createdAt', 'desc')
      .offset(maxCount - 1)
      .limit(1)
      .executeTakeFirst();
    if (blockingEvent) {
      const waitMs = Date.parse(blockingEvent.createdAt) - windowStart.getTime();
      throw new DomainError('RATE_LIMITED', { retryAfterSeconds: Math.ceil(waitMs / 1000) });
    }
    await db.insertInto('rateLimitEvents').values({ key, createdAt: now }).execute();
  }
}
