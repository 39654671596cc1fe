import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { deleteExpiredRows } from './db/deleteExpiredRows';
import { migrateDatabase } from './db/migrate';
import type { Dependencies } from './shared/context';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { db, getNow, logger, settings } = dependencies;
  await migrateDatabase(db);

  const server = createServer(createApp(dependencies)).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'Server listening');

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(db, getNow()).catch((error: unknown) => {
      logger.warn({ error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  async function stop() {
    clearInterval(cleanupTimer);
    await once(server.close(), 'close');
    await db.destroy();
  }
  return { port, stop };
}

export function stopOnSignals(server: RunningServer): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(server.stop);
}
