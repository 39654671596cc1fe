import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { runConcurrently } from '@loquat/test/support/apiCaller';
import { createPatient, createTicket, startVisit } from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const callNext = (clinic, doctor = clinic.doctor) =>
  clinic.desk.call(ticketApi.callNext, { doctorId: doctor.id });

test('50 concurrent walk-ins get the numbers 1 to 50', async ({ clinic }) => {
  const patients = await runConcurrently(50, () => createPatient(clinic));
  const tickets = await Promise.all(patients.map((patient) => createTicket(clinic, { patient })));
  const numbers = tickets.map((ticket) => ticket.number).sort((left, right) => left - right);
  expect(numbers).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
});

test("numbers restart at the clinic's midnight, not at UTC's", async ({ clinic, server }) => {
  const numbers = [];
  for (const instant of ['2027-01-13T15:58Z', '2027-01-13T16:01Z', '2027-01-14T00:01Z']) {
    server.clock.setNow(instant);
    numbers.push((await createTicket(clinic)).number);
  }
  expect(numbers).toEqual([1, 1, 2]);
});

test('a refused duplicate ticket leaves no gap in the numbers', async ({ clinic }) => {
  const { patientId, doctorId } = await createTicket(clinic);
  const duplicate = await clinic.desk.send(ticketApi.create, { patientId, doctorId });
  expect(duplicate.body.code).toBe('ALREADY_QUEUED');
  expect((await createTicket(clinic)).number).toBe(2);
});

test('a ticket for someone who is not a doctor is refused', async ({ clinic }) => {
  const patient = await createPatient(clinic);
  const input = { patientId: patient.id, doctorId: clinic.desk.id };
  expect((await clinic.desk.send(ticketApi.create, input)).status).toBe(422);
});

test('two concurrent calls get different tickets', async ({ clinic }) => {
  await runConcurrently(3, () => createTicket(clinic));
  const called = await runConcurrently(2, () => callNext(clinic));
  expect(called.map((ticket) => ticket.number).sort()).toEqual([1, 2]);
});

test('calling an empty queue answers "No one waiting."', async ({ clinic }) => {
  const response = await clinic.desk.send(ticketApi.callNext, { doctorId: clinic.doctor.id });
  expect(response).toMatchObject({ status: 409, body: { message: 'No one waiting.' } });
});

test('a skipped ticket keeps its number and is called last', async ({ clinic }) => {
  await createTicket(clinic);
  await createTicket(clinic);
  await clinic.desk.call(ticketApi.skip, { id: (await callNext(clinic)).id });
  expect([(await callNext(clinic)).number, (await callNext(clinic)).number]).toEqual([2, 1]);
});

test('only an open consultation stays on the board overnight', async ({ clinic, server }) => {
  const visit = await startVisit(clinic);
  await createTicket(clinic);
  server.clock.advanceDays(1);
  expect(await clinic.desk.list(ticketApi.list)).toMatchObject([{ visitId: visit.id }]);
});
