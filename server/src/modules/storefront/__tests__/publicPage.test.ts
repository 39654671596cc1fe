import { randomInt } from 'node:crypto';
import { appointmentApi } from '@loquat/domain/appointments/appointment.api';
import { storefrontApi } from '@loquat/domain/storefront/storefront.api';
import { countStatuses, runConcurrently } from '@loquat/test/support/apiCaller';
import {
  buildSlot,
  createAppointment,
  createPatient,
  createService,
} from '@loquat/test/support/factories';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { generatePhone } from '@loquat/test/support/testClinic';
import supertest from 'supertest';
import { expect } from 'vitest';

const test = serverTest.extend({
  storefront: async ({ clinic, server }, use) => {
    const visitorAddress = `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
    await clinic.admin.call(storefrontApi.update, { published: true });
    const path = `/c/${clinic.id}?lang=en`;
    const defaults = { ...buildSlot(clinic), name: 'Wang Fang', phone: '13800138000' };
    await use({
      getPage: () => supertest(server.url).get(path),
      postBooking: (fields = {}) =>
        supertest(server.url)
          .post(path)
          .set('X-Forwarded-For', visitorAddress)
          .type('form')
          .send({ ...defaults, ...fields }),
    });
  },
});

test('an unpublished storefront is 404 and takes no booking', async ({ clinic, storefront }) => {
  await clinic.admin.call(storefrontApi.update, { published: false });
  expect(countStatuses([await storefront.getPage(), await storefront.postBooking()])).toEqual({
    404: 2,
  });
});

test('only published services are listed', async ({ clinic, storefront }) => {
  await createService(clinic, { title: 'Acupuncture' });
  await createService(clinic, { title: 'Internal fee', published: false });
  expect((await storefront.getPage()).text.match(/Acupuncture|Internal fee/g)).toEqual([
    'Acupuncture',
  ]);
});

test("the clinic's and the visitor's markup stays text", async ({ clinic, storefront }) => {
  const markup = '"><img src=x>';
  await clinic.admin.call(storefrontApi.update, { introduction: markup });
  await createService(clinic, { title: markup });
  const { text } = await storefront.postBooking({ name: markup, phone: markup, reason: markup });
  expect(text.match(/&lt;img|<img/g)).toEqual(Array(5).fill('&lt;img'));
});

test.for([
  ['in the past', { dayOffset: 0, time: '09:00' }],
  ['in the lunch break', { time: '12:30' }],
  ['between slots', { time: '09:05' }],
  ['on a Sunday', { dayOffset: 4 }],
  ['too far ahead', { dayOffset: 30 }],
])('a slot %s is refused', async ([, slotOptions], { clinic, storefront }) => {
  expect((await storefront.postBooking(buildSlot(clinic, slotOptions))).text).toContain(
    'not open for booking',
  );
});

test('a day off is refused', async ({ clinic, storefront }) => {
  await clinic.admin.call(appointmentApi.updateSchedule, {
    doctorId: clinic.doctor.id,
    daysOff: [clinic.getDay(1)],
  });
  expect((await storefront.postBooking()).status).toBe(409);
});

test('a request for a held slot gets "Slot taken."', async ({ clinic, storefront }) => {
  await createAppointment(clinic);
  expect((await storefront.postBooking()).text).toContain('Slot taken.');
});

test.for([
  ['Wang Fang', 1],
  ['Wang Lei', 2],
])(
  "a request by %s on Wang Fang's phone belongs to record %i",
  async ([name, recordNumber], { clinic, storefront }) => {
    await createPatient(clinic, { name: 'Wang Fang', phone: '13800138000' });
    await storefront.postBooking({ name });
    expect(await clinic.desk.list(appointmentApi.listRequests)).toMatchObject([
      { source: 'storefront', patient: { recordNumber } },
    ]);
  },
);

test('the private link cancels the request', async ({ server, storefront }) => {
  const { location } = (await storefront.postBooking()).headers;
  await supertest(server.url).post(location);
  expect((await supertest(server.url).get(location)).text).toContain('>Cancelled<');
});

test('requests are limited per phone', async ({ storefront }) => {
  expect(countStatuses(await runConcurrently(6, () => storefront.postBooking()))).toEqual({
    303: 5,
    429: 1,
  });
});

test('requests are limited per IP address', async ({ storefront }) => {
  const responses = await runConcurrently(21, () =>
    storefront.postBooking({ phone: generatePhone() }),
  );
  expect(countStatuses(responses)).toEqual({ 303: 20, 429: 1 });
});

test('a form submitted twice makes one request', async ({ clinic, storefront }) => {
  await storefront.postBooking();
  await storefront.postBooking();
  expect(await clinic.desk.list(appointmentApi.listRequests)).toHaveLength(1);
});
