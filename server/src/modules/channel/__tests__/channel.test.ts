import { sendSignedWebhook } from '@loquat/dev/channelWebhook';
import { appointmentApi } from '@loquat/domain/appointments/appointment.api';
import { channelApi } from '@loquat/domain/channel/channel.api';
import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { countStatuses, runConcurrently } from '@loquat/test/support/apiCaller';
import { buildSlot, createAppointment } from '@loquat/test/support/factories';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const test = serverTest.extend({
  channel: async ({ clinic }, use) => {
    await clinic.admin.call(clinicApi.update, { channelEnabled: true });
    const channel = await clinic.admin.call(channelApi.get);
    const booking = {
      ...buildSlot(clinic),
      name: 'Sun Hao',
      phone: '13800138000',
      channelOpenId: 'open-1',
    };
    const sendBooking = (options) =>
      sendSignedWebhook(`${channel.webhookUrl}/bookings`, channel.webhookSecret, booking, options);
    await use({ ...channel, booking, sendBooking });
  },
});

test('a repeated delivery makes one booking', async ({ clinic, channel }) => {
  expect(
    countStatuses(await runConcurrently(3, () => channel.sendBooking({ id: 'message-1' }))),
  ).toEqual({ 200: 3 });
  expect(await clinic.desk.list(appointmentApi.listRequests)).toMatchObject([
    { source: 'channel' },
  ]);
  expect(await clinic.desk.list(patientApi.list)).toMatchObject([{ channelOpenId: 'open-1' }]);
});

test('a stale signature is refused', async ({ channel }) => {
  expect((await channel.sendBooking({ timestamp: new Date(Date.now() - 600_000) })).status).toBe(
    401,
  );
});

test('a signature by a replaced secret is refused', async ({ clinic, channel }) => {
  await clinic.admin.call(channelApi.replaceKey, { purpose: 'webhook' });
  expect((await channel.sendBooking()).status).toBe(401);
});

test('a channel that is turned off is 404', async ({ clinic, channel }) => {
  await clinic.admin.call(clinicApi.update, { channelEnabled: false });
  expect(
    countStatuses([await channel.sendBooking(), await fetch(channel.bookingLink.url)]),
  ).toEqual({ 404: 2 });
});

test('the webhook lists only free slots', async ({ clinic, channel }) => {
  await createAppointment(clinic, { time: '08:45' });
  const response = await sendSignedWebhook(`${channel.webhookUrl}/slots`, channel.webhookSecret, {
    day: clinic.getDay(1),
  });
  const [{ slots }] = (await response.json()).data.items;
  expect(slots.slice(0, 2)).toMatchObject([{ time: '08:30' }, { time: '09:15' }]);
});

test('the booking link books as the channel while the storefront is unpublished', async ({
  clinic,
  channel,
}) => {
  await fetch(channel.bookingLink.url, {
    method: 'POST',
    body: new URLSearchParams(channel.booking),
  });
  expect(await clinic.desk.list(appointmentApi.listRequests)).toMatchObject([
    { source: 'channel' },
  ]);
});
