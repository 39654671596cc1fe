import { ROUTES } from '@loquat/server/routes/index';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildLine, createClosedVisit, createItem, receiveBatch } from '../support/factories';
import { buildSampleInput, createSampleRecords, describeEndpoint } from '../support/sampleInputs';
import { test } from '../support/serverTest';
import { createTestClinic, createUser } from '../support/testClinic';

/** Repeats the product's table on purpose, so that changing either one fails the test. */
const EXPECTED_ROLES = {
  readClinic: 'admin doctor desk pharmacist',
  addPatientNotes: 'admin doctor desk pharmacist',
  editFrontDesk: 'admin doctor desk',
  readVisits: 'admin doctor',
  writeVisits: 'doctor',
  readPrescriptions: 'admin doctor pharmacist',
  cancelPrescriptions: 'admin doctor pharmacist',
  manageStock: 'admin pharmacist',
  administerClinic: 'admin',
};

const ENDPOINTS = ROUTES.map((route) => route.endpoint);
const STAFF_ENDPOINTS = ENDPOINTS.filter(({ access }) => access !== 'public' && access !== 'user');

test('every route but these five answers 401 without a token', async ({ anonymous }) => {
  const openRoutes = [];
  for (const endpoint of ENDPOINTS) {
    if ((await anonymous.send(endpoint)).status !== 401) openRoutes.push(endpoint.path);
  }
  expect(openRoutes.sort()).toEqual([
    '/auth/otp',
    '/auth/verify',
    '/channel/:clinicId/bookings',
    '/channel/:clinicId/slots',
    '/display/:key',
  ]);
});

test('each role gets exactly the permission table', async ({ clinic, server }) => {
  const { admin, doctor, desk, pharmacist } = clinic;
  const actors = { admin, doctor, desk, pharmacist, outsider: await createUser(server) };
  for (const endpoint of STAFF_ENDPOINTS) {
    const admittedRoles = [];
    for (const [role, actor] of Object.entries(actors)) {
      if ((await actor.send(endpoint)).status !== 403) admittedRoles.push(role);
    }
    expect
      .soft(admittedRoles.join(' '), describeEndpoint(endpoint))
      .toBe(EXPECTED_ROLES[endpoint.access]);
  }
});

/** Sends a valid request to every route, reads first, and returns all that came back. */
async function collectResponses(actor, clinic, records) {
  const readsFirst = STAFF_ENDPOINTS.toSorted(
    (left, right) => (right.method === 'get') - (left.method === 'get'),
  );
  const texts = [];
  for (const endpoint of readsFirst) {
    texts.push((await actor.send(endpoint, buildSampleInput(endpoint, clinic, records))).text);
  }
  return texts.join('\n');
}

test.for([
  ['doctor', ['secret-record', 'secret-diagnosis', 'secret-prescription']],
  ['pharmacist', ['secret-diagnosis', 'secret-prescription', '"7.7777"']],
  ['desk', []],
])('by all routes together, %s sees only %j', async ([role, expected], { clinic }) => {
  const records = await createSampleRecords(clinic, 'Sample');
  await receiveBatch(clinic, records.item, { unitCost: '7.7777', expiry: clinic.getDay(1) });
  const visit = await createClosedVisit(clinic, {
    patient: records.duplicate,
    complaint: 'secret-record',
    notes: 'secret-record',
    fields: { advice: 'secret-record' },
    diagnosis: 'secret-diagnosis',
    prescriptions: [
      {
        type: 'western',
        lines: [
          buildLine(await createItem(clinic, { name: 'Ibuprofen' }), 1, {
            usage: 'secret-prescription',
          }),
        ],
      },
    ],
  });
  const text = await collectResponses(clinic[role], clinic, {
    ...records,
    visit,
    patient: visit.patient,
    prescription: visit.prescriptions[0],
  });
  const markers = ['secret-record', 'secret-diagnosis', 'secret-prescription', '"7.7777"'];
  expect(markers.filter((marker) => text.includes(marker))).toEqual(expected);
});

async function dumpClinicRows(db, clinicId) {
  const { rows: tables } = await sql`select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'clinic_id'`.execute(db);
  const dump = {};
  for (const { tableName } of tables) {
    const query = sql`select row::text from ${sql.table(tableName)} row where clinic_id = ${clinicId} order by 1`;
    dump[tableName] = (await query.execute(db)).rows;
  }
  return dump;
}

test("another clinic's id in a path, query or body finds and changes nothing", async ({
  clinic,
  server,
}) => {
  const otherClinic = await createTestClinic(server);
  const foreignRecords = await createSampleRecords(otherClinic, 'foreign-marker');
  const ownRecords = await createSampleRecords(clinic, 'Sample');
  const rowsBefore = await dumpClinicRows(server.db, otherClinic.id);

  // One id at a time is foreign, so that no check can hide behind another.
  for (const endpoint of STAFF_ENDPOINTS) {
    for (const [kind, foreignRecord] of Object.entries(foreignRecords)) {
      const input = buildSampleInput(endpoint, clinic, { ...ownRecords, [kind]: foreignRecord });
      if (!JSON.stringify(input).includes(foreignRecord.id)) continue;

      const actor = endpoint.access === 'writeVisits' ? clinic.doctor : clinic.admin;
      const { status, body } = await actor.send(endpoint, input);
      const isFilteredList =
        endpoint.method === 'get' && status === 200 && !endpoint.path.includes(':');
      const label = `${describeEndpoint(endpoint)} with a foreign ${kind}`;
      if (isFilteredList) expect.soft(body.data?.items ?? [], label).toEqual([]);
      else expect.soft(status, label).toBeOneOf([404, 409]);
    }
  }
  expect(await collectResponses(clinic.admin, clinic, ownRecords)).not.toContain('foreign-marker');
  expect(await dumpClinicRows(server.db, otherClinic.id)).toEqual(rowsBefore);
});

test('every foreign key between clinic tables includes the clinic', async ({ server }) => {
  const { rows } = await sql`select conname from pg_constraint
    where contype = 'f' and confrelid <> 'users'::regclass and not exists (
      select from pg_attribute
      where attrelid = conrelid and attnum = any(conkey) and attname = 'clinic_id'
    )`.execute(server.db);
  expect(rows).toEqual([]);
});
