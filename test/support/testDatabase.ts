import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
} from '@loquat/dev/database';
import { loadSettings, settingsSchema } from '@loquat/server/config/settings';

/** Creates an empty database on the server at DATABASE_URL, and returns its URL. */
export async function createTestDatabase() {
  const { DATABASE_URL } = loadSettings(settingsSchema, { DATABASE_URL: DEFAULT_DATABASE_URL });
  const url = replaceDatabaseName(DATABASE_URL, `loquat_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return url;
}
