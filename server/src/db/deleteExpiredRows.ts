import { subDays } from 'date-fns/subDays';
import type { Database } from './connection';

const IDEMPOTENCY_KEY_LIFETIME_DAYS = 7;
const LONGEST_RATE_LIMIT_WINDOW_DAYS = 1;

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now.toISOString()).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now.toISOString()).execute();
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subDays(now, IDEMPOTENCY_KEY_LIFETIME_DAYS).toISOString())
    .execute();
  await db
    .deleteFrom('rateLimitEvents')
    .where('createdAt', '<', subDays(now, LONGEST_RATE_LIMIT_WINDOW_DAYS).toISOString())
    .execute();
}
