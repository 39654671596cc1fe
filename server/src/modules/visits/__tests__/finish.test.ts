import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import {
  buildLine,
  createClosedVisit,
  createHerb,
  createItem,
  createPatient,
  createPrescription,
  startVisit,
} from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const RECORD = { complaint: 'Cough', diagnosis: 'Bronchitis' };

test('a western quantity is dose × times a day × days', async ({ clinic }) => {
  const line = buildLine(await createItem(clinic, { price: '0.6' }), 2, {
    timesPerDay: 3,
    days: 5,
  });
  expect(await createPrescription(clinic, [line])).toMatchObject({
    total: '18.00',
    lines: [{ qty: '30' }],
  });
});

test('a herbal total is the sum of lines that are each rounded once', async ({ clinic }) => {
  const line = buildLine(await createHerb(clinic, '黄芪', { price: '0.0025' }), 2);
  expect(
    await createPrescription(clinic, [line, line], { type: 'herbal', packets: 7 }),
  ).toMatchObject({ total: '0.08' });
});

test('a finished visit keeps its names and prices', async ({ clinic }) => {
  const item = await createItem(clinic);
  const { visitId } = await createPrescription(clinic, [buildLine(item, 2)]);
  await clinic.pharmacist.call(itemApi.update, { id: item.id, name: 'Renamed', price: '9' });
  const { prescriptions } = await clinic.doctor.call(visitApi.get, { id: visitId });
  expect(prescriptions[0].lines).toMatchObject([
    { name: 'Amoxicillin', price: '1', amount: '2.00' },
  ]);
});

test('a dose in another unit gets 422 with its field, and changes nothing', async ({ clinic }) => {
  const item = await createItem(clinic);
  const { id } = await startVisit(clinic);
  const prescriptions = [
    { type: 'western', lines: [buildLine(item, 1)] },
    { type: 'western', lines: [buildLine(item, 250, { unit: 'mg' })] },
  ];
  const response = await clinic.doctor.send(visitApi.finish, { id, ...RECORD, prescriptions });
  expect(response).toMatchObject({
    status: 422,
    body: { details: { fields: [{ path: 'prescriptions.1.lines.0.unit' }] } },
  });
  expect(await clinic.doctor.call(visitApi.get, { id })).toMatchObject({
    status: 'open',
    prescriptions: [],
  });
});

test('a closed visit cannot be finished again', async ({ clinic }) => {
  const { id } = await createClosedVisit(clinic);
  expect((await clinic.doctor.send(visitApi.finish, { id, ...RECORD })).body.code).toBe(
    'VISIT_CLOSED',
  );
});

test("a doctor cannot finish a colleague's visit", async ({ clinic }) => {
  const { id } = await startVisit(clinic);
  const colleague = await clinic.addStaff('doctor', 'Sun Li');
  expect((await colleague.send(visitApi.finish, { id, ...RECORD })).status).toBe(403);
});

test("incompatible herbs are found across a visit's prescriptions", async ({ clinic }) => {
  const herbs = [await createHerb(clinic, '炙甘草'), await createHerb(clinic, '海藻')];
  const prescriptions = herbs.map((herb) => ({ type: 'herbal', lines: [buildLine(herb, 6)] }));
  const warnings = [{ kind: 'incompatible', confirmed: false }];
  expect((await createClosedVisit(clinic, { prescriptions })).prescriptions).toMatchObject([
    { warnings },
    { warnings },
  ]);
});

test("the doctor's confirmation of a warning is stored", async ({ clinic }) => {
  const item = await createItem(clinic);
  const { id } = await createClosedVisit(clinic, {
    patient: await createPatient(clinic, { allergies: '青霉素过敏' }),
    prescriptions: [{ type: 'western', lines: [buildLine(item, 1)] }],
    confirmedWarnings: [`allergy:${item.id}`],
  });
  const { prescriptions } = await clinic.doctor.call(visitApi.get, { id });
  expect(prescriptions[0].warnings).toMatchObject([{ kind: 'allergy', confirmed: true }]);
});
