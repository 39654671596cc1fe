import { randomUUID } from 'node:crypto';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { runConcurrently } from '@loquat/test/support/apiCaller';
import { createOpenWork, createPatient, startVisit } from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const searchNames = async (clinic, q) =>
  (await clinic.desk.list(patientApi.list, { q })).map((patient) => patient.name);

test.for(['单', '小芳', 'shanxiao', 'Shan Xiao Fang', 'SXF', '0013-8', '１３８ ００１３', '#1'])(
  'the search "%s" finds 单小芳',
  async (q, { clinic }) => {
    await createPatient(clinic, { name: '单小芳', phone: '13800138000' });
    await createPatient(clinic, { name: 'Mary Smith' });
    expect(await searchNames(clinic, q)).toEqual(['单小芳']);
  },
);

test.for(['%', '_', '\\'])('%s in a search matches only itself', async (character, { clinic }) => {
  await createPatient(clinic, { name: `A${character}B` });
  await createPatient(clinic, { name: 'AxB' });
  expect(await searchNames(clinic, `a${character}b`)).toEqual([`A${character}B`]);
});

test('the cursor pages through every patient once', async ({ clinic }) => {
  await runConcurrently(3, () => createPatient(clinic));
  const first = await clinic.desk.call(patientApi.list, { limit: 2 });
  const second = await clinic.desk.call(patientApi.list, { limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map((patient) => patient.recordNumber)).toEqual([
    3, 2, 1,
  ]);
  expect(second.nextCursor).toBeNull();
});

test('matches separate a duplicate from relatives on the same phone', async ({ clinic }) => {
  const phone = '13800138000';
  await createPatient(clinic, { name: 'Wang Fang', phone });
  await createPatient(clinic, { name: 'Wang Lei', phone });
  await createPatient(clinic, { name: 'Wang Fang' });
  expect(
    await clinic.desk.call(patientApi.findMatches, { name: 'wang fang', phone }),
  ).toMatchObject({ duplicates: [{ recordNumber: 1 }], relatives: [{ recordNumber: 2 }] });
});

test('an edit of an outdated version is refused', async ({ clinic }) => {
  const { id, version } = await createPatient(clinic);
  await clinic.doctor.call(patientApi.update, { id, version, allergies: 'Penicillin' });
  const response = await clinic.desk.send(patientApi.update, { id, version, allergies: '' });
  expect(response.body.code).toBe('PATIENT_VERSION_CONFLICT');
});

test('a note sent twice is stored once', async ({ clinic }) => {
  const { id } = await createPatient(clinic);
  const note = { id, text: 'Prefers mornings', clientNoteId: randomUUID() };
  await runConcurrently(2, () => clinic.desk.call(patientApi.addNote, note));
  expect(await clinic.desk.list(patientApi.listNotes, { id })).toHaveLength(1);
});

test('a patient with an open visit cannot be deleted', async ({ clinic }) => {
  const { patientId } = await startVisit(clinic);
  expect((await clinic.desk.send(patientApi.delete, { id: patientId })).body.code).toBe(
    'PATIENT_HAS_OPEN_VISIT',
  );
});

test('deleting a patient cancels the open work that it announced', async ({ clinic }) => {
  const patient = await createPatient(clinic);
  await createOpenWork(clinic, patient);
  const getImpact = () => clinic.desk.call(patientApi.getDeletionImpact, { id: patient.id });
  expect(await getImpact()).toEqual({
    tickets: 1,
    appointments: 1,
    followUps: 1,
    pendingPrescriptions: 1,
    openVisits: 0,
  });
  await clinic.desk.call(patientApi.delete, { id: patient.id });
  expect(Object.values(await getImpact())).toEqual([0, 0, 0, 0, 0]);
});

test('a deleted patient is hidden until an admin restores them', async ({ clinic }) => {
  const { id } = await createPatient(clinic);
  await clinic.desk.call(patientApi.delete, { id });
  expect(await searchNames(clinic, 'wang')).toEqual([]);
  await clinic.admin.call(patientApi.restore, { id });
  expect(await searchNames(clinic, 'wang')).toEqual(['Wang Fang']);
});
