import { channelApi } from '@loquat/domain/channel/channel.api';
import { historyApi } from '@loquat/domain/history/history.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { staffApi } from '@loquat/domain/staff/staff.api';
import { createOpenWork, createPatient } from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

test('a change records who, when, and the values before and after', async ({ clinic }) => {
  const { id } = await createPatient(clinic, { allergies: 'None' });
  await clinic.doctor.call(patientApi.update, { id, allergies: 'Penicillin' });
  const [entry] = await clinic.admin.list(historyApi.list, { patientId: id });
  expect(entry).toMatchObject({
    actorName: 'Lin Tao',
    at: expect.stringMatching(/^2027-01-13T02/),
  });
  expect([entry.before, entry.after]).toEqual([{ allergies: 'None' }, { allergies: 'Penicillin' }]);
});

test('patients, visits, prescriptions, staff and settings all have history', async ({ clinic }) => {
  await createOpenWork(clinic, await createPatient(clinic));
  const entities = (await clinic.admin.list(historyApi.list)).map((entry) => entry.entity);
  expect(new Set(entities)).toEqual(
    new Set(['patient', 'visit', 'prescription', 'staff', 'setting']),
  );
});

test('a refused change leaves no history', async ({ clinic }) => {
  const entriesBefore = await clinic.admin.list(historyApi.list);
  await clinic.admin.send(staffApi.update, { id: clinic.admin.id, active: false });
  expect(await clinic.admin.list(historyApi.list)).toEqual(entriesBefore);
});

test('history holds no secret', async ({ clinic }) => {
  await clinic.admin.call(channelApi.replaceKey, { purpose: 'webhook' });
  const [entry] = await clinic.admin.list(historyApi.list);
  expect(Object.keys(entry.after)).toEqual(['keyIssuedAt']);
});

test.for(['history', 'stockMoves', 'visitAddenda'])(
  'rows of %s cannot be deleted',
  async (table, { server }) => {
    await expect(server.db.deleteFrom(table).execute()).rejects.toThrow('append-only');
  },
);
