import { inject, test as baseTest } from 'vitest';
import { createApiCaller } from './apiCaller';
import { createTestClinic } from './testClinic';
import { startTestServer } from './testServer';

/** Wednesday 2027-01-13, 10:00 in Shanghai. */
const START_TIME = '2027-01-13T02:00:00Z';

/** Gives each test its own `server` and `clinic` on the shared test database. */
export const test = baseTest.extend({
  databaseUrl: inject('databaseUrl'),
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl);
    server.clock.setNow(START_TIME);
    await use(server);
    await server.stop();
  },
  clinic: async ({ server }, use) => use(await createTestClinic(server)),
  anonymous: async ({ server }, use) => use(createApiCaller(server.url)),
});
