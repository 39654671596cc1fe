import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { staffApi } from '@loquat/domain/staff/staff.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import { test } from '@loquat/test/support/serverTest';
import { createTestClinic, createUser, generatePhone } from '@loquat/test/support/testClinic';
import { expect } from 'vitest';

const invitePhone = (clinic, phone, role = 'desk') =>
  clinic.admin.call(staffApi.invite, { name: 'Sun Li', role, phone });

test("an invite cannot be accepted by another phone's owner", async ({ clinic, server }) => {
  const { id } = await invitePhone(clinic, generatePhone());
  const stranger = await createUser(server);
  expect((await stranger.send(staffApi.acceptInvite, { id })).status).toBe(404);
});

test('a person works in one clinic at a time', async ({ clinic, server }) => {
  const { id } = await invitePhone(await createTestClinic(server), clinic.desk.phone);
  expect((await clinic.desk.send(staffApi.acceptInvite, { id })).body.code).toBe(
    'ALREADY_IN_CLINIC',
  );
});

test.for([{ active: false }, { role: 'desk' }])(
  'the last admin cannot change to %j, despite an open admin invite',
  async (changes, { clinic }) => {
    await invitePhone(clinic, generatePhone(), 'admin');
    const response = await clinic.admin.send(staffApi.update, { id: clinic.admin.id, ...changes });
    expect(response.body.code).toBe('LAST_ADMIN');
  },
);

test('deactivation takes effect on the next request', async ({ clinic }) => {
  await clinic.admin.call(staffApi.update, { id: clinic.desk.id, active: false });
  expect((await clinic.desk.send(clinicApi.get)).status).toBe(401);
});

test('a role change takes effect on the next request', async ({ clinic }) => {
  await clinic.admin.call(staffApi.update, { id: clinic.doctor.id, role: 'desk' });
  expect((await clinic.doctor.send(visitApi.list)).status).toBe(403);
});
