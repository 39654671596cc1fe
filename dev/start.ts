import { connectDatabase } from '@loquat/server/db/connection';
import { migrateDatabase } from '@loquat/server/db/migrate';
import { createLogger } from '@loquat/server/shared/logging';
import concurrently from 'concurrently';
import { createDatabaseIfMissing } from './database';
import { seedDemoClinic } from './demo/seedDemoClinic';
import { DEMO_STAFF } from './demo/staff';
import { devSettings, lanAddresses } from './settings';

const { APP_PORT, DATABASE_URL, PORT } = devSettings;

try {
  await createDatabaseIfMissing(DATABASE_URL);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

const db = connectDatabase(DATABASE_URL, createLogger('warn'));
await migrateDatabase(db);
await seedDemoClinic(db, new Date(), Intl.DateTimeFormat().resolvedOptions().timeZone);
await db.destroy();

const logins = DEMO_STAFF.map(
  ({ phone, name, role, extraRoles }) =>
    `  ${phone.replace('+86', '')}  ${name} (${[role, ...extraRoles].join(', ')})`,
);
const tabletAddresses = lanAddresses.map(
  (address) =>
    `  On a tablet: http://${address}:${APP_PORT}, or exp://${address}:${APP_PORT} in Expo Go`,
);
console.log(
  [
    '',
    `Loquat: open http://localhost:${APP_PORT}`,
    ...tabletAddresses,
    `  API: http://localhost:${PORT}/api`,
    '',
    'Test logins. Each sign-in code is printed here. Any other phone starts with no clinic.',
    ...logins,
    '',
  ].join('\n'),
);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false dev/server.ts' },
    // The first three variables let Expo start without internet access.
    {
      name: 'app',
      command: `expo start dev/app --port ${APP_PORT}`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_PORT: String(PORT),
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
