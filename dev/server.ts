import { startServer, stopOnSignals } from '@loquat/server';
import { connectDatabase } from '@loquat/server/db/connection';
import { createLogger } from '@loquat/server/shared/logging';
import { fakeMailSender, fakeSmsSender } from './fakeSenders';
import { devSettings } from './settings';

const logger = createLogger(devSettings.LOG_LEVEL);
const server = await startServer({
  settings: devSettings,
  logger,
  db: connectDatabase(devSettings.DATABASE_URL, logger),
  getNow: () => new Date(),
  smsSender: fakeSmsSender,
  mailSender: fakeMailSender,
});
stopOnSignals(server);
