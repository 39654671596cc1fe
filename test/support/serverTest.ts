import { inject, test as baseTest } from 'vitest';
import { createApiCaller } from './apiCaller';
import { createTestClinic } from './testClinic';
import { START_TIME, startTestServer } from './testServer';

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
