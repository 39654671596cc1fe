import { startServer } from '@loquat/server';
import { settingsSchema } from '@loquat/server/config/settings';
import { connectDatabase } from '@loquat/server/db/connection';
import { createLogger } from '@loquat/server/shared/logging';

/** Wednesday 2027-01-13, 10:00 in Shanghai. */
export const START_TIME = '2027-01-13T02:00:00Z';

/** Runs at real speed from an adjustable offset. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow: (instant) => (offsetMs = new Date(instant).getTime() - Date.now()),
    advanceMinutes: (minutes) => (offsetMs += minutes * 60_000),
    advanceDays: (days) => (offsetMs += days * 86_400_000),
  };
}

/** Starts the real app on a loopback port, and records its messages and log lines. */
export async function startTestServer(databaseUrl, { variables = {}, ...overrides } = {}) {
  const clock = createTestClock();
  const smsMessages = [];
  const mailMessages = [];
  const logLines = [];
  const logger = createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const db = overrides.db ?? connectDatabase(databaseUrl, logger);
  const { port, stop } = await startServer({
    db,
    logger,
    getNow: clock.getNow,
    settings: settingsSchema.parse({
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: 0,
      // Lets a test set X-Forwarded-For, so that it has per-address limits of its own.
      TRUST_PROXY: 1,
      RATE_LIMIT_PER_MINUTE: 1_000_000,
      ...variables,
    }),
    smsSender: { send: async (message) => void smsMessages.push(message) },
    mailSender: { send: async (message) => void mailMessages.push(message) },
    ...overrides,
  });

  const getLastCode = (phone) =>
    /\d{6}/.exec(smsMessages.findLast((message) => message.to === phone).text)[0];
  const url = `http://127.0.0.1:${port}`;
  return { url, db, clock, smsMessages, mailMessages, logLines, getLastCode, stop };
}
