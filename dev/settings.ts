import { networkInterfaces } from 'node:os';
import { loadSettings, settingsSchema } from '@loquat/server/config/settings';
import { z } from 'zod';
import { DEFAULT_DATABASE_URL } from './database';

const loadedSettings = loadSettings(
  settingsSchema.extend({ APP_PORT: z.coerce.number().default(8081) }),
  { DATABASE_URL: DEFAULT_DATABASE_URL, LOG_LEVEL: 'warn' },
);

export const lanAddresses = Object.values(networkInterfaces())
  .flatMap((entries) => entries ?? [])
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => address);

const appOrigins = ['localhost', '127.0.0.1', ...lanAddresses].map(
  (host) => `http://${host}:${loadedSettings.APP_PORT}`,
);

export const devSettings = {
  WEB_APP_URL: appOrigins[0],
  ...loadedSettings,
  CORS_ORIGINS: [...loadedSettings.CORS_ORIGINS, ...appOrigins],
};
