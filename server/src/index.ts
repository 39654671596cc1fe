import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { deleteExpiredRows } from './db/deleteExpiredRows';
import { migrateDatabase } from './db/migrate';
import type { Dependencies } from './shared/context';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
/** Node's default of 5 seconds closes a connection just as a tablet's next poll reuses it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { db, getNow, logger, settings } = dependencies;
  await migrateDatabase(db);

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'Server listening');

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(db, getNow()).catch((error: unknown) => {
      logger.warn({ error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  async function stop() {
    clearInterval(cleanupTimer);
    // close() ends only the connections that are idle when it is called.
    const drainTimer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(drainTimer);
    await db.destroy();
  }
  return { port, stop };
}

export function stopOnSignals(server: RunningServer): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(server.stop);
}
