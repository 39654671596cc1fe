import { patientApi } from '@loquat/domain/patients/patient.api';
import {
  buildLine,
  createDispensedPrescription,
  createItem,
  createPatient,
  createPrescription,
  getQtyOnHand,
  receiveBatch,
} from '../support/factories';
import { expect, test } from './fixtures';

test('the pick list points out an old prescription and a batch that expires mid-course', async ({
  openApp,
  clinic,
  server,
}) => {
  const item = await createItem(clinic);
  await receiveBatch(clinic, item, { expiry: clinic.getDay(6) });
  await createPrescription(clinic, [buildLine(item, 1, { days: 5 })]);
  server.clock.advanceDays(4);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await expect(app.page.getByRole('alert')).toContainText([
    '4 days old',
    'expires before the course ends',
  ]);
});

test('a 3-day-old prescription whose batch lasts the course raises nothing', async ({
  openApp,
  clinic,
  server,
}) => {
  const item = await createItem(clinic);
  await receiveBatch(clinic, item, { expiry: clinic.getDay(7) });
  await createPrescription(clinic, [buildLine(item, 1, { days: 5 })]);
  server.clock.advanceDays(3);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await expect(app.getButton('Dispense')).toBeEnabled();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});

test('an allergy recorded after prescribing reaches the pharmacist', async ({
  openApp,
  clinic,
}) => {
  const patient = await createPatient(clinic);
  await createPrescription(clinic, [buildLine(await createItem(clinic, { stock: 5 }), 1)], {
    patient,
  });
  await clinic.desk.call(patientApi.update, { id: patient.id, allergies: 'Penicillin' });
  const app = await openApp(clinic.pharmacist, '/dispense');
  await expect(
    app.getText('Matches a recorded allergy · Not confirmed by the doctor'),
  ).toBeVisible();
});

test('an undo asks whether the medicine is still in the pharmacy', async ({ openApp, clinic }) => {
  const item = await createItem(clinic, { stock: 5 });
  await createDispensedPrescription(clinic, [buildLine(item, 2)]);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await app.choose('tab', 'Dispensed');
  await app.tap('Undo dispense');
  await app.fillFields({ Reason: 'Wrong patient' });
  await expect(app.getButton('Undo dispense')).toBeDisabled();
  await app.choose('checkbox', 'The medicine is still in the pharmacy');
  await app.tap('Undo dispense');
  await expect.poll(() => getQtyOnHand(clinic, item)).toBe('5');
});

test('Print sends the prescription sheet, not the app, to the printer', async ({
  openApp,
  clinic,
}) => {
  await createPrescription(clinic, [buildLine(await createItem(clinic), 2)]);
  const app = await openApp(clinic.pharmacist, '/dispense');
  await app.page.evaluate(() => {
    const replacePrint = ({ target: frame }) => {
      if (frame.contentWindow)
        frame.contentWindow.print = () =>
          (globalThis.printedText = frame.contentDocument.body.textContent);
    };
    globalThis.document.addEventListener('load', replacePrint, true);
  });
  await app.tap('Print');
  await expect
    .poll(() => app.page.evaluate(() => globalThis.printedText))
    .toMatch(/Rp.*Amoxicillin/s);
});
