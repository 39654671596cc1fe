import { patientApi } from '@loquat/domain/patients/patient.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import {
  buildLine,
  createItem,
  createPatient,
  createPrescription,
  getQtyOnHand,
  startVisit,
} from '../support/factories';
import { expect, test, typeInItemSearch } from './fixtures';

test("a double tap on Next does not dispense the next patient's prescription", async ({
  openApp,
  clinic,
}) => {
  const item = await createItem(clinic, { stock: 10 });
  await createPrescription(clinic, [buildLine(item, 1)]);
  await createPrescription(clinic, [buildLine(item, 2)]);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await app.tap('Dispense');
  const { x, y, width, height } = await app.getButton('Next').boundingBox();
  await app.tap('Next');
  await app.getButton('Dispense').waitFor();
  await app.page.mouse.click(x + width / 2, y + height / 2);
  await expect(app.getButton('Dispense')).toBeEnabled();
  expect(await getQtyOnHand(clinic, item)).toBe('9');
});

test('Repeat tapped twice prescribes once', async ({ openApp, clinic }) => {
  const patient = await createPatient(clinic);
  await createPrescription(clinic, [buildLine(await createItem(clinic, { stock: 10 }), 3)], {
    patient,
  });
  const app = await openApp(
    clinic.doctor,
    `/consultation/${(await startVisit(clinic, { patient })).id}`,
  );
  await app.tap('Repeat');
  await app.tap('Repeat');
  await expect(app.getText('already in this visit')).toBeVisible();
  await expect(app.getByName('group', 'Visit total')).toContainText('¥3.00');
});

test('a doctor corrects a waiting prescription, across a reload', async ({ openApp, clinic }) => {
  const item = await createItem(clinic, { stock: 100 });
  const { visitId } = await createPrescription(clinic, [buildLine(item, 1, { days: 30 })]);
  const app = await openApp(clinic.doctor, `/consultation/${visitId}`);
  await app.tap('Reissue');
  await app.fillFields({ Days: '3' });
  await expect(app.getText('¥3.00')).toBeVisible();
  await app.page.reload();
  await expect(app.getText('¥3.00')).toBeVisible();
  await app.tap('Reissue');
  await expect
    .poll(() => clinic.doctor.list(prescriptionApi.list, { status: 'pending' }))
    .toMatchObject([{ lines: [{ days: 3 }] }]);
});

test('a consultation started by mistake is cancelled', async ({ openApp, clinic }) => {
  const app = await openApp(clinic.doctor, `/consultation/${(await startVisit(clinic)).id}`);
  await app.tap('More actions');
  await app.choose('menuitem', 'Cancel consultation');
  await app.tap('Cancel consultation');
  await expect(app.getByName('group', 'Wang Fang')).toContainText('waited');
});

test('an allergy recorded in the consultation raises its warning', async ({ openApp, clinic }) => {
  await createItem(clinic, { stock: 100 });
  const app = await openApp(clinic.doctor, `/consultation/${(await startVisit(clinic)).id}`);
  await typeInItemSearch(app, 'amox\n1\n');
  await app.tap('More actions');
  await app.choose('menuitem', 'Edit allergies and profile');
  await app.fillFields({ Allergies: 'Penicillin' });
  await app.tap('Save');
  await expect(app.getText('Matches a recorded allergy')).toBeVisible();
});

test("the desk's note shows in the consultation", async ({ openApp, clinic }) => {
  const visit = await startVisit(clinic);
  await clinic.desk.call(patientApi.addNote, { id: visit.patientId, text: 'On warfarin now' });
  const app = await openApp(clinic.doctor, `/consultation/${visit.id}`);
  await expect(app.getText('On warfarin now')).toBeVisible();
});

test('two tablets that write different fields of a visit keep both', async ({
  openApp,
  clinic,
}) => {
  const { id } = await startVisit(clinic);
  const first = await openApp(clinic.doctor, `/consultation/${id}`);
  const second = await openApp(clinic.doctor, `/consultation/${id}`);
  const notes = 'Off feeds since Tuesday night';
  await second.getField('Notes').focus();
  await first.fillFields({ Diagnosis: 'Colic' });
  await second.page.keyboard.type(notes, { delay: 150 });
  await expect
    .poll(() => clinic.doctor.call(visitApi.get, { id }))
    .toMatchObject({ draft: { texts: { diagnosis: 'Colic', notes } }, addenda: [] });
});

test('an unsaved setting is still there after leaving the screen', async ({ openApp, clinic }) => {
  const app = await openApp(clinic.admin, '/settings');
  await app.fillFields({ 'Expiry warning days': '90' });
  await app.openSection('Queue');
  await app.openSection('Settings');
  await expect(app.getField('Expiry warning days')).toHaveValue('90');
  await app.tap('Save');
  await expect(app.getText('Saved')).toBeVisible();
  expect(await app.page.evaluate(() => Object.keys(localStorage).join())).not.toContain('form:');
});
