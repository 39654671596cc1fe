import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { countStatuses, runConcurrently } from '@loquat/test/support/apiCaller';
import {
  buildLine,
  createDispensedPrescription,
  createItem,
  createPrescription,
  getQtyOnHand,
  receiveBatch,
} from '@loquat/test/support/factories';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const test = serverTest.extend({
  item: async ({ clinic }, use) => use(await createItem(clinic, { stock: 10 })),
});

const sendUndo = (clinic, { id }) =>
  clinic.pharmacist.send(prescriptionApi.undoDispense, { id, reason: 'Wrong patient' });

test('a dispense is refused when its batches differ from those shown', async ({ clinic, item }) => {
  const { id } = await createPrescription(clinic, [buildLine(item, 4)]);
  const { allocations } = await clinic.pharmacist.call(prescriptionApi.get, { id });
  await receiveBatch(clinic, item, { expiry: clinic.getDay(10), qty: 5 });
  const response = await clinic.pharmacist.send(prescriptionApi.dispense, {
    id,
    picks: allocations[0].picks,
  });
  expect(response.body.code).toBe('PICK_LIST_CHANGED');
  expect(await getQtyOnHand(clinic, item)).toBe('15');
});

test('concurrent undos return the stock once', async ({ clinic, item }) => {
  const prescription = await createDispensedPrescription(clinic, [buildLine(item, 4)]);
  expect(countStatuses(await runConcurrently(3, () => sendUndo(clinic, prescription)))).toEqual({
    200: 1,
    409: 2,
  });
  expect(await getQtyOnHand(clinic, item)).toBe('10');
});

test('a dispense cannot be undone on a later day', async ({ clinic, item, server }) => {
  const prescription = await createDispensedPrescription(clinic, [buildLine(item, 4)]);
  server.clock.advanceDays(1);
  expect((await sendUndo(clinic, prescription)).body.code).toBe('UNDO_NOT_POSSIBLE');
});

test('an undo restores an item that was deleted meanwhile', async ({ clinic, item }) => {
  const prescription = await createDispensedPrescription(clinic, [buildLine(item, 10)]);
  await clinic.pharmacist.call(itemApi.delete, { id: item.id });
  await sendUndo(clinic, prescription);
  expect(await getQtyOnHand(clinic, item)).toBe('10');
});

test('a sent-back prescription is reissued once', async ({ clinic, item }) => {
  const { id, visitId } = await createPrescription(clinic, [buildLine(item, 40)]);
  await clinic.pharmacist.call(prescriptionApi.cancel, { id, reason: 'Short', sendBack: true });
  const input = { visitId, replacesId: id, type: 'western', lines: [buildLine(item, 4)] };
  const responses = await runConcurrently(2, () =>
    clinic.doctor.send(prescriptionApi.reissue, input),
  );
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  expect(await clinic.doctor.list(prescriptionApi.listSentBack)).toEqual([]);
});

test("a doctor cannot cancel a colleague's prescription", async ({ clinic, item }) => {
  const { id } = await createPrescription(clinic, [buildLine(item, 1)]);
  const colleague = await clinic.addStaff('doctor', 'Sun Li');
  expect((await colleague.send(prescriptionApi.cancel, { id, reason: 'No' })).status).toBe(403);
});

test('the waiting list marks the prescriptions that are short', async ({ clinic, item }) => {
  await createPrescription(clinic, [buildLine(item, 10)]);
  await createPrescription(clinic, [buildLine(item, 6), buildLine(item, 5)]);
  expect(await clinic.pharmacist.list(prescriptionApi.listQueue)).toMatchObject([
    { short: false },
    { short: true },
  ]);
});

test('the waiting list adds up usable batches only', async ({ clinic, item }) => {
  await receiveBatch(clinic, item, { qty: 5, batchNo: 'B2' });
  await receiveBatch(clinic, item, { qty: 500, batchNo: 'OLD', expiry: clinic.getDay(-1) });
  await createPrescription(clinic, [buildLine(item, 15)]);
  await createPrescription(clinic, [buildLine(item, 16)]);
  expect(await clinic.pharmacist.list(prescriptionApi.listQueue)).toMatchObject([
    { short: false },
    { short: true },
  ]);
});
