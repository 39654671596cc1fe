import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import {
  buildLine,
  createDispensedPrescription,
  createHerb,
  createItem,
  createPatient,
  createPrescription,
  createTicket,
  getQtyOnHand,
  startVisit,
} from '../support/factories';
import { createTestClinic } from '../support/testClinic';
import { expect, test, typeInItemSearch } from './fixtures';

test('an owner-doctor goes from an empty clinic to a dispense', async ({ openApp, server }) => {
  const clinic = await createTestClinic(server, { extraRoles: ['doctor'] });
  const app = await openApp(clinic.admin, '/pharmacy');
  await app.tap('Stock in');
  await app.fillFields({ Supplier: 'Jiuzhou Pharma' });
  await app.tap('Add item');
  await app.fillFields({ Name: 'Ibuprofen', Unit: 'tablet', Price: '0.9' });
  await app.tap('Save');
  await app.fillFields({
    'Batch number': 'B1',
    Expiry: '2028.05',
    Quantity: '100',
    'Unit cost': '0.5',
  });
  await app.tap('Receive');
  await expect(app.getText('1 batch received.')).toBeVisible();

  await app.openSection('Queue');
  await app.tap('Register walk-in');
  await app.tap('New patient');
  await app.fillFields({ Name: '王芳', 'Or age': '52' });
  await app.choose('radio', 'Female');
  await app.tap('Add patient');
  await app.tap('Done');
  await app.tap('Call next', app.getByName('region', 'Dr Chen Hui'));
  await app.tap('Start');
  await app.fillFields({ 'Chief complaint': 'Headache', Diagnosis: 'Tension headache' });
  await typeInItemSearch(app, 'ibu\n1\n2\n3\n');
  await app.tap('Finish');
  await expect(app.getText('Visit finished')).toBeVisible();

  await app.openSection('Dispense');
  await app.tap('Dispense');
  await expect(app.getButton('Undo dispense')).toBeVisible();
  await app.openSection('Pharmacy');
  await expect(app.getButton(/^Ibuprofen/)).toContainText('94 tablets');
});

test('desk, doctor and pharmacist follow each other without reloading', async ({
  openApp,
  clinic,
}) => {
  const item = await createItem(clinic, { stock: 10 });
  await createPatient(clinic);
  const desk = await openApp(clinic.desk, '/queue');
  const doctor = await openApp(clinic.doctor, '/queue');
  const pharmacist = await openApp(clinic.pharmacist, '/dispense');

  await desk.tap('Register walk-in');
  await desk.tap(/^Wang Fang/);
  await desk.tap('Done');
  await desk.tap('Call next');
  await doctor.tap('Start');
  await expect(desk.getByName('group', 'In consultation')).toContainText('Wang Fang');
  await typeInItemSearch(doctor, 'amox\n5\n');
  await doctor.tap('Finish');

  await expect(pharmacist.getButton(/Wang Fang/)).toContainText('Short');
  await pharmacist.tap('Send back');
  await pharmacist.fillFields({ Reason: 'Only 10 left' });
  await pharmacist.tap('Send back');
  await expect(doctor.getText('Sent back for Wang Fang: Only 10 left')).toBeVisible();
  await doctor.tap('Reissue');
  await doctor.fillFields({ Dose: '3' });
  await doctor.tap('Reissue');

  await pharmacist.tap('Next');
  await pharmacist.tap('Dispense');
  await expect.poll(() => getQtyOnHand(clinic, item)).toBe('1');
  await desk.tap('Seen today');
  await expect(desk.getByName('dialog', 'Seen today')).toContainText('¥9.00');
});

test('a known patient is queued by pinyin initials in at most 3 taps', async ({
  openApp,
  clinic,
}) => {
  await createPatient(clinic, { name: '王芳' });
  await createPatient(clinic, { name: '李明' });
  await clinic.addStaff('doctor', 'Sun Li');
  const app = await openApp(clinic.desk, '/queue');
  await app.tap('Register walk-in');
  await app.page.keyboard.type('wf');
  await app.choose('radio', 'Sun Li');
  await expect(app.getByName('button', /#\d/)).toHaveCount(1);
  await app.tap(/^王芳/);

  await expect(app.page.getByRole('dialog')).toContainText('Ticket number1王芳 · Dr Sun Li');
  expect(await app.getTapCount()).toBeLessThanOrEqual(3);
});

test('a 12-herb prescription is written without leaving the keyboard', async ({
  openApp,
  clinic,
}) => {
  const herbs = {
    hq: '黄芪',
    ds: '党参',
    bz: '白术',
    dg: '当归',
    fs: '茯神',
    yz: '远志',
    szr: '酸枣仁',
    lyr: '龙眼肉',
    mx: '木香',
    zgc: '炙甘草',
    ej: '阿胶',
    dz: '大枣',
  };
  for (const name of Object.values(herbs)) await createHerb(clinic, name);
  const app = await openApp(clinic.doctor, `/consultation/${(await startVisit(clinic)).id}`);
  await typeInItemSearch(
    app,
    Object.keys(herbs)
      .map((initials, index) => `${initials}\n${index + 3}\n`)
      .join(''),
  );
  expect(await app.getTapCount()).toBe(0);

  await app.tap('Finish');
  const lines = Object.values(herbs).map((name, index) => ({ name, dose: String(index + 3) }));
  await expect
    .poll(() => clinic.doctor.list(prescriptionApi.list))
    .toMatchObject([{ type: 'herbal', lines }]);
});

test("a return patient gets their last prescription at today's prices in at most 4 taps", async ({
  openApp,
  clinic,
}) => {
  const herb = await createHerb(clinic, '黄芪', { price: '0.1' });
  const { patient } = await createDispensedPrescription(clinic, [buildLine(herb, 15)], {
    type: 'herbal',
    packets: 5,
  });
  await clinic.pharmacist.call(itemApi.update, { id: herb.id, price: '0.2' });
  await clinic.desk.call(ticketApi.call, await createTicket(clinic, { patient }));

  const app = await openApp(clinic.doctor, '/queue');
  await app.tap('Start');
  await app.tap('Repeat');
  await expect(app.getByName('group', 'Visit total')).toContainText('¥15.00');
  await app.tap('Finish');
  await expect
    .poll(() => clinic.doctor.list(prescriptionApi.list, { status: 'pending' }))
    .toMatchObject([{ packets: 5, total: '15.00' }]);
  expect(await app.getTapCount()).toBeLessThanOrEqual(4);
});

test('a waiting prescription is dispensed in at most 2 taps', async ({ openApp, clinic }) => {
  const item = await createItem(clinic, { stock: 10 });
  await createPrescription(clinic, [buildLine(item, 1)]);
  await createPrescription(clinic, [buildLine(item, 4)], {
    patient: await createPatient(clinic, { name: 'Qian Wei' }),
  });
  const app = await openApp(clinic.pharmacist, '/dispense');
  await app.tap(/Qian Wei/);
  await expect(app.getByName('heading', 'Qian Wei')).toBeVisible();
  await app.tap('Dispense');

  await expect.poll(() => getQtyOnHand(clinic, item)).toBe('6');
  expect(await app.getTapCount()).toBeLessThanOrEqual(2);
});
