import { appointmentApi } from '@loquat/domain/appointments/appointment.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { runConcurrently } from '@loquat/test/support/apiCaller';
import {
  buildSlot,
  createAppointment,
  createPatient,
  createTicket,
} from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const listToday = (clinic) =>
  clinic.desk.list(appointmentApi.list, { from: clinic.getDay(), to: clinic.getDay() });

async function sendBooking(clinic, slotOptions) {
  const { id } = await createPatient(clinic);
  return clinic.desk.send(appointmentApi.create, {
    patientId: id,
    ...buildSlot(clinic, slotOptions),
  });
}

test('20 concurrent bookings of one slot give one success and 19 "Slot taken."', async ({
  clinic,
}) => {
  const patients = await runConcurrently(20, () => createPatient(clinic));
  const responses = await Promise.all(
    patients.map(({ id }) =>
      clinic.desk.send(appointmentApi.create, { patientId: id, ...buildSlot(clinic) }),
    ),
  );
  const refusals = responses
    .filter(({ ok }) => !ok)
    .map(({ status, body }) => [status, body.message]);
  expect(refusals).toEqual(Array(19).fill([409, 'Slot taken.']));
});

test.for([
  ['08:30', 200],
  ['09:15', 409],
  ['09:30', 200],
])('beside 09:00–09:30, a booking at %s answers %i', async ([time, status], { clinic }) => {
  await createAppointment(clinic);
  expect((await sendBooking(clinic, { time })).status).toBe(status);
});

test('a cancelled slot can be booked', async ({ clinic }) => {
  const { id } = await createAppointment(clinic);
  await clinic.desk.call(appointmentApi.cancel, { id });
  expect((await sendBooking(clinic)).status).toBe(200);
});

test.for([
  [29, 'confirmed'],
  [30, 'no_show'],
])(
  '%i minutes after its start an appointment is %s',
  async ([minutes, status], { clinic, server }) => {
    await createAppointment(clinic, { dayOffset: 0, time: '10:00' });
    server.clock.advanceMinutes(minutes);
    expect(await listToday(clinic)).toMatchObject([{ status }]);
  },
);

test('a no-show can arrive after the slot went to someone else', async ({ clinic }) => {
  const { id } = await createAppointment(clinic, { dayOffset: 0 });
  await listToday(clinic);
  await createAppointment(clinic, { dayOffset: 0 });
  expect(await clinic.desk.call(appointmentApi.markArrived, { id })).toMatchObject({
    status: 'arrived',
    ticketNumber: 1,
  });
});

test('marking arrived twice makes one ticket', async ({ clinic }) => {
  const { id } = await createAppointment(clinic, { dayOffset: 0 });
  await runConcurrently(2, () => clinic.desk.call(appointmentApi.markArrived, { id }));
  expect(await clinic.desk.list(ticketApi.list)).toMatchObject([
    { appointmentId: id, bookedTime: '09:00' },
  ]);
});

test('arriving on another day frees the slot', async ({ clinic }) => {
  const { id } = await createAppointment(clinic, { dayOffset: 1 });
  await clinic.desk.call(appointmentApi.markArrived, { id });
  expect((await sendBooking(clinic, { dayOffset: 1 })).status).toBe(200);
});

test('a walk-in who has a booking today arrives for it', async ({ clinic }) => {
  const { id, patient } = await createAppointment(clinic, { dayOffset: 0, time: '11:00' });
  expect(await createTicket(clinic, { patient })).toMatchObject({ appointmentId: id });
});
