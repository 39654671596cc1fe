import { patientApi } from '@loquat/domain/patients/patient.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { staffApi } from '@loquat/domain/staff/staff.api';
import { runConcurrently } from '@loquat/test/support/apiCaller';
import { createTicket } from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const HEADERS = { 'Idempotency-Key': 'key-1' };

const sendPatient = (actor, name = 'Wang Fang') =>
  actor.send(patientApi.create, { name, gender: 'female' }, HEADERS);

test('concurrent requests with one key write once and get the same answer', async ({ clinic }) => {
  const responses = await runConcurrently(5, () => sendPatient(clinic.desk));
  expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
  expect(await clinic.desk.list(patientApi.list)).toHaveLength(1);
});

test('a key reused for a different request gets 422', async ({ clinic }) => {
  await sendPatient(clinic.desk);
  expect((await sendPatient(clinic.desk, 'Wang Lei')).status).toBe(422);
});

test('a key belongs to one person', async ({ clinic }) => {
  await sendPatient(clinic.desk);
  expect((await sendPatient(clinic.doctor)).body.data.recordNumber).toBe(2);
});

test('a refusal is not stored', async ({ clinic }) => {
  const sendCallNext = () =>
    clinic.desk.send(ticketApi.callNext, { doctorId: clinic.doctor.id }, HEADERS);
  await sendCallNext();
  await createTicket(clinic);
  expect((await sendCallNext()).status).toBe(200);
});

test('an answer is not replayed to someone who has lost the permission', async ({ clinic }) => {
  await sendPatient(clinic.desk);
  await clinic.admin.call(staffApi.update, { id: clinic.desk.id, role: 'pharmacist' });
  expect((await sendPatient(clinic.desk)).status).toBe(403);
});
