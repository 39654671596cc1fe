import { patientApi } from '@loquat/domain/patients/patient.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { createOpenWork, createPatient, createTicket } from '@loquat/test/support/factories';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { sql } from 'kysely';
import { expect } from 'vitest';

const test = serverTest.extend({
  survivor: async ({ clinic }, use) =>
    use(await createPatient(clinic, { allergies: 'Penicillin' })),
  duplicate: async ({ clinic }, use) =>
    use(await createPatient(clinic, { allergies: '磺胺', phone: '13800138000' })),
  mergePatients: ({ clinic, survivor, duplicate }, use) =>
    use(() => clinic.admin.call(patientApi.merge, { id: survivor.id, duplicateId: duplicate.id })),
});

/** Counts the patient's rows in every column that the catalogue shows to refer to patients. */
async function countReferences(db, patientId) {
  const { rows: columns } = await sql`
    select conrelid::regclass::text as table_name, attname::text as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'patients'::regclass and conrelid <> confrelid and attname <> 'clinic_id'
    union
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name = 'patient_id'`.execute(db);
  const counts = {};
  for (const { tableName, columnName } of columns) {
    const query = sql`select from ${sql.table(tableName)} where ${sql.ref(columnName)} = ${patientId}`;
    counts[`${tableName}.${columnName}`] = (await query.execute(db)).rows.length;
  }
  return counts;
}

test('a merge moves the rows of every table that refers to patients', async ({
  clinic,
  server,
  survivor,
  duplicate,
  mergePatients,
}) => {
  await createOpenWork(clinic, duplicate);
  await clinic.desk.call(patientApi.addNote, { id: duplicate.id, text: 'Note' });
  const countsBefore = await countReferences(server.db, duplicate.id);
  const uncoveredColumns = Object.keys(countsBefore).filter((column) => countsBefore[column] === 0);
  expect(uncoveredColumns, 'This test must create a row in each referring table').toEqual([]);

  await mergePatients();
  expect(await countReferences(server.db, survivor.id)).toEqual(countsBefore);
});

test('a merge keeps both allergies and fills blanks', async ({ mergePatients }) => {
  expect(await mergePatients()).toMatchObject({
    allergies: 'Penicillin; 磺胺',
    phone: '+8613800138000',
  });
});

test('a merge of two waiting patients keeps the earlier ticket', async ({
  clinic,
  survivor,
  duplicate,
  mergePatients,
}) => {
  await createTicket(clinic, { patient: duplicate });
  await createTicket(clinic, { patient: survivor });
  await mergePatients();
  expect(await clinic.desk.list(ticketApi.list)).toMatchObject([
    { status: 'waiting', patientId: survivor.id },
    { status: 'skipped' },
  ]);
});

test('a late note for a merged patient reaches the one who stayed', async ({
  clinic,
  survivor,
  duplicate,
  mergePatients,
}) => {
  await mergePatients();
  const note = await clinic.desk.call(patientApi.addNote, {
    id: duplicate.id,
    text: 'Written offline',
  });
  expect(note.patientId).toBe(survivor.id);
});
