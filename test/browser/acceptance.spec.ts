import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { sql } from 'kysely';
import { runConcurrently } from '../support/apiCaller';
import {
  buildLine,
  buildSlot,
  createClosedVisit,
  createHerb,
  createItem,
  createPatient,
  createPrescription,
  receiveBatch,
  startVisit,
} from '../support/factories';
import { generatePhone } from '../support/testClinic';
import { expect, signIn, test, typeInItemSearch } from './fixtures';

test('1. New clinic', async ({ openApp, server }) => {
  const app = await openApp();
  await signIn(app, server, generatePhone());
  await app.fillFields({ 'Clinic name': 'Hillside Clinic', 'Your name': 'Chen Hui' });
  await app.tap('Province: Choose');
  await app.fillFields({ Search: 'guangdong' });
  await app.tap('Guangdong 广东省');
  await app.tap('City: Choose');
  await app.tap('广州市');
  await app.tap('Create clinic');

  for (const label of ['Appointments', 'Waiting', 'Follow-ups', 'Low stock', 'Expiry alerts']) {
    await expect(app.getButton(`0 ${label}`)).toBeVisible();
  }
  const emptyHints = {
    Queue: 'Registered patients line up here',
    Appointments: 'Online requests appear here',
    Patients: 'Add your first patient',
    'Follow-ups': 'No follow-ups here',
    Dispense: 'Prescriptions appear here',
    Pharmacy: 'Add an item',
    Storefront: 'Add the services',
    Reports: 'No visits in this period.',
  };
  for (const [section, hint] of Object.entries(emptyHints)) {
    await app.openSection(section);
    await expect(app.getText(hint)).toBeVisible();
  }
});

test('2. Queue numbering', async ({ openApp, clinic }) => {
  const names = ['Wang Fang', 'Liu Yang'];
  for (const name of names) await createPatient(clinic, { name });
  const app = await openApp(clinic.desk, '/queue');
  for (const name of names) {
    await app.tap('Register walk-in');
    await app.tap(new RegExp(`^${name}`));
    await app.tap('Done');
  }
  await app.tap('Call next');

  await expect(app.getByName('group', 'Called')).toContainText(/^1CalledWang Fang/);
  await expect(app.getByName('group', 'Liu Yang')).toContainText(/^2Liu Yang.*waited/);
  expect(await clinic.desk.list(ticketApi.list)).toMatchObject([
    { number: 1, status: 'called' },
    { number: 2, status: 'waiting' },
  ]);
});

test('3. Channel booking', async ({ openApp, clinic, server }) => {
  const patient = await createPatient(clinic);
  const app = await openApp(clinic.desk, '/appointments');
  await expect(app.getText('Online requests appear here')).toBeVisible();

  const { doctorId, start, end } = buildSlot(clinic, { dayOffset: 0, time: '10:30' });
  await sql`insert into appointments (clinic_id, patient_id, doctor_id, start, "end", source, reason, status)
    values (${clinic.id}, ${patient.id}, ${doctorId}, ${start}, ${end}, 'channel', 'Cough', 'requested')`.execute(
    server.db,
  );
  await expect(app.getButton('Wang Fang · 10:30 · Requested')).toBeVisible({ timeout: 10_000 });

  await app.tap('Confirm');
  await app.tap('Wang Fang · 10:30 · Confirmed');
  await app.tap('Mark arrived');
  await expect
    .poll(() => clinic.desk.list(ticketApi.list))
    .toMatchObject([{ number: 1, patientId: patient.id }]);
});

test('4. Duplicate herb', async ({ openApp, clinic }) => {
  await createHerb(clinic, '白术');
  await createHerb(clinic, '黄芪');
  const app = await openApp(clinic.doctor, `/consultation/${(await startVisit(clinic)).id}`);
  await typeInItemSearch(app, 'bz\n10\nhq\n15\nbz\n6\n');

  await expect(app.getByName('group', '白术')).toContainText(['Appears twice', 'Appears twice']);
  await expect(app.getByName('group', '黄芪')).not.toContainText('Appears twice');
});

test('5. Low-stock warning', async ({ openApp, clinic }) => {
  await clinic.admin.call(clinicApi.update, { lowStockWarn: false });
  await createItem(clinic, { stock: 10 });
  const settings = await openApp(clinic.admin, '/settings');
  await settings.choose('switch', 'Low-stock warning');
  await expect(settings.getByName('switch', 'Low-stock warning')).toBeChecked();

  const app = await openApp(clinic.doctor, `/consultation/${(await startVisit(clinic)).id}`);
  await typeInItemSearch(app, 'amox\n');
  await app.fillFields({ Dose: '5', Days: '3' });
  const line = app.getByName('group', 'Amoxicillin');
  await expect(line).toContainText('Short by 5 capsules');

  await settings.choose('switch', 'Low-stock warning');
  await expect(settings.getByName('switch', 'Low-stock warning')).not.toBeChecked();
  await app.page.reload();
  await expect(line).toContainText('15 capsules');
  await expect(line).not.toContainText('Short by');
});

test('6. Dispense order', async ({ openApp, clinic }) => {
  const item = await createItem(clinic);
  await receiveBatch(clinic, item, { batchNo: 'MAY', expiry: '2027-05', qty: 10 });
  await receiveBatch(clinic, item, { batchNo: 'MARCH', expiry: '2027-03', qty: 10 });
  await createPrescription(clinic, [buildLine(item, 4)]);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await expect(app.getText('4 from MARCH')).toBeVisible();
  await app.tap('Dispense');

  await expect
    .poll(() => clinic.pharmacist.list(batchApi.list))
    .toMatchObject([
      { batchNo: 'MARCH', qtyOnHand: '6' },
      { batchNo: 'MAY', qtyOnHand: '10' },
    ]);
});

test('7. Expired batch', async ({ openApp, clinic }) => {
  const item = await createItem(clinic);
  await receiveBatch(clinic, item, { batchNo: 'OLD', expiry: '2027-01-12' });
  await createPrescription(clinic, [buildLine(item, 4)]);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await expect(app.getButton('Dispense')).toBeDisabled();
  await expect(app.getText('batch OLD has expired')).toBeVisible();

  await app.openSection('Pharmacy');
  await app.choose('tab', 'Expiry');
  await expect(app.page.getByRole('group').filter({ hasText: 'OLD' })).toContainText(
    'Expired 12 Jan 2027',
  );
});

test('8. Item delete', async ({ openApp, clinic }) => {
  const { id } = await createItem(clinic, { stock: 5 });
  const app = await openApp(clinic.pharmacist, '/pharmacy');
  await app.tap(/^Amoxicillin/);
  await app.tap('Delete');
  await expect(app.getText('This item still has stock')).toBeVisible();
  expect((await clinic.pharmacist.send(itemApi.delete, { id })).status).toBe(409);

  await app.tap('Write off');
  await app.fillFields({ Reason: 'Water damage' });
  await app.tap('Write off');
  await app.tap('Delete', app.getByName('dialog', 'Delete Amoxicillin?'));
  await expect(app.getText('Add an item')).toBeVisible();
});

test('9. Reports', async ({ openApp, clinic, server }) => {
  server.clock.advanceDays(-7);
  await createClosedVisit(clinic);
  server.clock.advanceDays(7);
  await runConcurrently(3, () => createClosedVisit(clinic));

  const app = await openApp(clinic.admin, '/reports');
  await expect(app.getButton('Against 4 Jan 2027 – 10 Jan 2027')).toBeVisible();
  await expect(app.getByName('group', 'Visits')).toContainText(/^3Visits.*\+200%vs 1$/);
});

test('10. Offline dispense', async ({ openApp, clinic }) => {
  await createPrescription(clinic, [buildLine(await createItem(clinic, { stock: 5 }), 1)]);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await expect(app.getButton('Dispense')).toBeEnabled();

  await app.page.context().setOffline(true);
  await expect(app.getText(/^Offline/)).toBeVisible();
  await expect(app.getButton('Dispense')).toBeDisabled();
});

test('11. Role limits', async ({ openApp, clinic }) => {
  const app = await openApp(clinic.desk);
  await app.openSection('Settings');
  await expect(app.getText('Read-only')).toBeVisible();
  await expect(app.getByName('switch', 'Low-stock warning')).toBeDisabled();
  await expect(app.getField('Clinic name')).not.toBeEditable();
  await expect(app.getField('Expiry warning days')).not.toBeEditable();

  await app.choose('tab', 'Staff');
  await expect(app.getText('Lin Tao')).toBeVisible();
  await expect(app.getByName('button', /Invite|Edit/)).toHaveCount(0);
});
