import path from 'node:path';
import { startServer, stopOnSignals } from '@loquat/server';
import { loadSettings, settingsSchema } from '@loquat/server/config/settings';
import { connectDatabase } from '@loquat/server/db/connection';
import { createLogger } from '@loquat/server/shared/logging';
import { z } from 'zod';
import { createHttpSmsSender, createSmtpMailSender } from './senders';

const productionSettingsSchema = settingsSchema
  .extend({
    SMS_GATEWAY_URL: z.url({ error: 'Set it to the URL that delivers sign-in codes' }),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMTP_URL: z.url().optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine((values) => !values.SMTP_URL || values.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Required when SMTP_URL is set',
  });

const settings = loadSettings(productionSettingsSchema);
const { SMTP_URL, MAIL_FROM } = settings;
const logger = createLogger(settings.LOG_LEVEL);

const server = await startServer({
  settings,
  logger,
  db: connectDatabase(settings.DATABASE_URL, logger),
  getNow: () => new Date(),
  smsSender: createHttpSmsSender(settings.SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN),
  mailSender: SMTP_URL && MAIL_FROM ? createSmtpMailSender(SMTP_URL, MAIL_FROM) : undefined,
  // Relative to the bundle, dist/server/index.js.
  webDirectory: path.join(import.meta.dirname, '../../client/dist/web'),
});
stopOnSignals(server);
