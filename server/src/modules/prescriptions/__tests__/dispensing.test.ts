import { setTimeout } from 'node:timers/promises';
import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { countStatuses, runConcurrently } from '@loquat/test/support/apiCaller';
import {
  buildLine,
  createItem,
  createPrescription,
  getQtyOnHand,
  receiveBatch,
} from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { createTestClinic } from '@loquat/test/support/testClinic';
import { expect } from 'vitest';

const sendDispense = (clinic, { id }, picks = undefined) =>
  clinic.pharmacist.send(prescriptionApi.dispense, { id, picks });

test('takes the earliest expiry first and passes over an expired batch', async ({ clinic }) => {
  const item = await createItem(clinic);
  await receiveBatch(clinic, item, { expiry: '2027-05-31', qty: 10 });
  await receiveBatch(clinic, item, { expiry: '2027-03-31', qty: 3 });
  await receiveBatch(clinic, item, { expiry: '2026-12-31', qty: 50 });
  await sendDispense(clinic, await createPrescription(clinic, [buildLine(item, 4)]));

  const batches = await clinic.pharmacist.list(batchApi.list, { itemId: item.id });
  expect(Object.fromEntries(batches.map((batch) => [batch.expiry, batch.qtyOnHand]))).toEqual({
    '2026-12-31': '50',
    '2027-03-31': '0',
    '2027-05-31': '9',
  });
});

test('deducts nothing when one line is short', async ({ clinic }) => {
  const stocked = await createItem(clinic, { stock: 10 });
  const short = await createItem(clinic, { name: 'Ibuprofen', stock: 1 });
  const lines = [buildLine(stocked, 2), buildLine(short, 2)];
  expect((await sendDispense(clinic, await createPrescription(clinic, lines))).status).toBe(409);
  expect(await getQtyOnHand(clinic, stocked)).toBe('10');
});

test.for([0, 2, 5])(
  'deducts once when dispensed twice %i ms apart',
  async (delayMs, { clinic }) => {
    const item = await createItem(clinic, { stock: 10 });
    const prescription = await createPrescription(clinic, [buildLine(item, 4)]);
    const responses = await runConcurrently(2, async (index) => {
      await setTimeout(index * delayMs);
      return sendDispense(clinic, prescription);
    });
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
    expect(await getQtyOnHand(clinic, item)).toBe('6');
  },
);

test('20 concurrent dispenses against stock for 5 give 15 named shortages', async ({ clinic }) => {
  const item = await createItem(clinic, { stock: 10 });
  const pending = await runConcurrently(20, () => createPrescription(clinic, [buildLine(item, 2)]));
  const responses = await Promise.all(pending.map((entry) => sendDispense(clinic, entry)));
  expect(countStatuses(responses)).toEqual({ 200: 5, 409: 15 });
  expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.message)).toEqual(
    Array(15).fill('Insufficient stock: Amoxicillin is short by 2 capsules.'),
  );
});

test('the same items in opposite orders do not deadlock', async ({ clinic }) => {
  const items = await runConcurrently(6, (index) =>
    createItem(clinic, { name: `Item ${index}`, stock: 100 }),
  );
  const lines = items.map((item) => buildLine(item, 1));
  const pending = await runConcurrently(20, (index) =>
    createPrescription(clinic, index % 2 ? lines : lines.toReversed()),
  );
  const responses = await Promise.all(pending.map((entry) => sendDispense(clinic, entry)));
  expect(countStatuses(responses)).toEqual({ 200: 20 });
});

test.for([
  ['Pacific/Auckland', '2027-01-31T10:59Z', 200],
  ['Pacific/Auckland', '2027-01-31T11:00Z', 409],
  ['America/Los_Angeles', '2027-02-01T07:59Z', 200],
  ['America/Los_Angeles', '2027-02-01T08:00Z', 409],
])('expiry 31 January in %s at %s answers %i', async ([timeZone, now, status], { server }) => {
  const clinic = await createTestClinic(server, { timeZone });
  const item = await createItem(clinic);
  await receiveBatch(clinic, item, { expiry: '2027-01-31' });
  const prescription = await createPrescription(clinic, [buildLine(item, 1)]);
  server.clock.setNow(now);
  expect((await sendDispense(clinic, prescription)).status).toBe(status);
});
