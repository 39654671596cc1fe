// The in-memory stand-in server: the real app and migrations on PGlite. Jest forks this file.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { seedDemoClinic } from '@loquat/dev/demo/seedDemoClinic';
import { DEMO_STAFF } from '@loquat/dev/demo/staff';
import { listDemoRoutes } from '../support/demoRoutes';
import { createTestClinic, createUser } from '../support/testClinic';
import { START_TIME, startTestServer } from '../support/testServer';
import { createPgliteDatabase } from './pgliteDatabase';

const server = await startTestServer('memory://', { db: await createPgliteDatabase() });
server.clock.setNow(START_TIME);

/** What tests in the other process can ask for, by URL path. */
const FIXTURES = {
  '/user': () => createUser(server),
  '/clinic': () => createTestClinic(server),
  '/demo': async () => {
    await seedDemoClinic(server.db, server.clock.getNow(), 'Asia/Shanghai');
    const owner = await createUser(server, DEMO_STAFF[0].phone);
    return { owner, routes: await listDemoRoutes(owner) };
  },
};

const fixtureServer = createServer(async (request, response) => {
  response.setHeader('Connection', 'close');
  response.end(JSON.stringify(await FIXTURES[request.url]()));
}).listen(0, '127.0.0.1');
await once(fixtureServer, 'listening');

process.on('disconnect', () => process.exit());
process.send({
  STAND_IN_API_URL: `${server.url}/api`,
  STAND_IN_FIXTURE_URL: `http://127.0.0.1:${fixtureServer.address().port}`,
});
