import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { dropDatabase } from '@loquat/dev/database';
import { authApi } from '@loquat/domain/auth/auth.api';
import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import { connectDatabase } from '@loquat/server/db/connection';
import { createLogger } from '@loquat/server/shared/logging';
import { sql } from 'kysely';
import { test as baseTest, beforeAll, expect } from 'vitest';
import { countStatuses, createApiCaller, runConcurrently } from '../support/apiCaller';
import { buildLine, createItem } from '../support/factories';
import { selectUnbalancedBatches } from '../support/invariants';
import { startDatabaseProxy, startSmsGateway } from '../support/loopbackServices';
import { buildServer, startServerProcess } from '../support/serverProcess';
import { createTestClinic, generatePhone } from '../support/testClinic';
import { createTestDatabase } from '../support/testDatabase';

const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 6);
const MAX_ATTEMPT_COUNT = 400;
const INITIAL_STOCK = 1_000_000;

beforeAll(buildServer);

/** `cluster` is two production processes, started at once on one empty database. */
const test = baseTest.extend({
  smsGateway: await startSmsGateway(),
  cluster: async ({ smsGateway }, use) => {
    const databaseUrl = await createTestDatabase();
    const proxy = await startDatabaseProxy(databaseUrl);
    const startProcess = () =>
      startServerProcess({
        DATABASE_URL: proxy.url,
        SMS_GATEWAY_URL: smsGateway.url,
        SMS_GATEWAY_TOKEN: 'gateway-token',
      });
    const processes = await runConcurrently(2, startProcess);
    const db = connectDatabase(databaseUrl, createLogger('silent'));
    const clinic = await createTestClinic({
      db,
      url: processes[0].url,
      clock: { getNow: () => new Date() },
    });

    await use({ processes, startProcess, proxy, db, clinic });
    await Promise.all([...processes.map((child) => child.stop()), db.destroy()]);
    await dropDatabase(databaseUrl);
  },
});

test('two processes share the sign-in limit and the code', async ({ cluster, smsGateway }) => {
  const phone = generatePhone();
  const callers = cluster.processes.map(({ url }) => createApiCaller(url));
  const responses = await runConcurrently(6, (index) =>
    callers[index % 2].send(authApi.sendCode, { phone }),
  );
  expect(countStatuses(responses)).toEqual({ 200: 1, 429: 5 });
  expect(smsGateway.requests).toMatchObject([{ to: phone, authorization: 'Bearer gateway-token' }]);

  const [code] = /\d{6}/.exec(smsGateway.requests[0].text);
  const otherCaller = callers[(responses.findIndex(({ ok }) => ok) + 1) % 2];
  expect((await otherCaller.send(authApi.verifyCode, { phone, code })).status).toBe(200);
});

test('the server answers 503 while the database is away, then recovers', async ({
  cluster: { clinic, proxy },
}) => {
  proxy.setAvailable(false);
  expect(countStatuses(await runConcurrently(3, () => clinic.desk.send(ticketApi.list)))).toEqual({
    503: 3,
  });
  proxy.setAvailable(true);
  expect((await clinic.desk.send(ticketApi.list)).status).toBe(200);
});

test('SIGTERM finishes the request in progress', async ({ cluster: { clinic, db, processes } }) => {
  const blocker = await db.startTransaction().execute();
  await blocker.selectFrom('clinics').select('id').forUpdate().execute();
  const update = clinic.admin.call(clinicApi.update, { name: 'Renamed' });
  const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await blockedQueries.execute(db)).rows, { timeout: 10_000 })
    .toHaveLength(1);

  const exitCode = processes[0].stop('SIGTERM');
  await setTimeout(200);
  await blocker.commit().execute();
  expect(await update).toMatchObject({ name: 'Renamed' });
  expect(await exitCode).toBe(0);
});

/** Retries with one Idempotency-Key on either process, as a tablet does. */
async function callWithRetries({ processes }, actor, endpoint, input) {
  const headers = { 'Idempotency-Key': randomUUID() };
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const caller = createApiCaller(processes[attempt % 2].url, actor.token);
    const response = await caller.send(endpoint, input, headers).catch(() => undefined);
    if (response?.ok) return response.body.data;
    if (response) expect(response.status, response.text).toBe(503);
    await setTimeout(25);
  }
  throw new Error(`${endpoint.path} failed ${MAX_ATTEMPT_COUNT} times`);
}

async function treatPatient(cluster, item) {
  const { desk, doctor, pharmacist } = cluster.clinic;
  const patient = await callWithRetries(cluster, desk, patientApi.create, {
    name: 'Wang Fang',
    gender: 'female',
  });
  const ticket = await callWithRetries(cluster, desk, ticketApi.create, {
    patientId: patient.id,
    doctorId: doctor.id,
  });
  const { id } = await callWithRetries(cluster, doctor, visitApi.start, { ticketId: ticket.id });
  const prescriptions = [{ type: 'western', lines: [buildLine(item, 1)] }];
  const visit = await callWithRetries(cluster, doctor, visitApi.finish, {
    id,
    complaint: '',
    diagnosis: '',
    prescriptions,
  });
  await callWithRetries(cluster, pharmacist, prescriptionApi.dispense, {
    id: visit.prescriptions[0].id,
  });
}

async function injectFaults({ processes, startProcess, proxy }) {
  for (let index = 0; index < FAULT_COUNT; index++) {
    await setTimeout(250);
    proxy.setAvailable(false);
    await setTimeout(50);
    proxy.setAvailable(true);
    await setTimeout(250);
    await processes[0].stop();
    processes[0] = await startProcess();
  }
}

test(
  'killed servers and cut connections lose and repeat no write',
  { timeout: FAULT_COUNT * 20_000 },
  async ({ cluster }) => {
    const { clinic, db } = cluster;
    const item = await createItem(clinic, { stock: INITIAL_STOCK });
    let patientCount = 0;
    let areFaultsRunning = true;
    await Promise.all([
      injectFaults(cluster).finally(() => (areFaultsRunning = false)),
      runConcurrently(4, async () => {
        while (areFaultsRunning) {
          await treatPatient(cluster, item);
          patientCount++;
        }
      }),
    ]);

    const { rows } = await sql`select
    (select count(*) from patients) as patients,
    (select count(*) from tickets) as tickets,
    (select sum(last)::int from (select max(number) as last from tickets group by date) days) as ticket_numbers,
    (select count(*) from visits) as visits,
    (select count(*) from prescriptions) as prescriptions,
    (select (${INITIAL_STOCK} - sum(qty_on_hand))::int from batches) as deducted`.execute(db);
    expect(patientCount).toBeGreaterThan(FAULT_COUNT);
    expect(Object.values(rows[0])).toEqual(Array(6).fill(patientCount));
    expect(await selectUnbalancedBatches(db, clinic.id)).toEqual([]);
  },
);
