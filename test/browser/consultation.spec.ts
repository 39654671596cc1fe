import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { formulaApi } from '@loquat/domain/prescriptions/formula.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import {
  buildLine,
  createDispensedPrescription,
  createHerb,
  createItem,
  createPatient,
  createService,
  startVisit,
} from '../support/factories';
import { expect, test, typeInItemSearch } from './fixtures';

async function openConsultation(openApp, clinic, patient = undefined) {
  return openApp(clinic.doctor, `/consultation/${(await startVisit(clinic, { patient })).id}`);
}

test('the draft survives a reload, and reaches another device', async ({ openApp, clinic }) => {
  await createHerb(clinic, '黄芪');
  const app = await openConsultation(openApp, clinic);
  await app.fillFields({ 'Chief complaint': 'Poor sleep' });
  await typeInItemSearch(app, 'hq\n15');
  await app.page.reload();
  await expect(app.getText(/^Saved$/)).toBeVisible();

  const otherDevice = await openApp(clinic.doctor, new URL(app.page.url()).pathname);
  await expect(otherDevice.getField('Chief complaint')).toHaveValue('Poor sleep');
  await expect(otherDevice.getField('Dose of 黄芪')).toHaveValue('15');
});

test('an allergy is confirmed once, and the pharmacist sees that', async ({ openApp, clinic }) => {
  await createItem(clinic, { stock: 100 });
  const app = await openConsultation(
    openApp,
    clinic,
    await createPatient(clinic, { allergies: '青霉素过敏' }),
  );
  await typeInItemSearch(app, 'amox\n2');
  await expect(app.getByName('group', 'Amoxicillin')).toContainText('Matches a recorded allergy');
  await app.tap('Finish');
  await app.tap('Prescribe anyway');

  const pharmacist = await openApp(clinic.pharmacist, '/dispense');
  await expect(
    pharmacist.getText('Amoxicillin: Matches a recorded allergy · Confirmed by the doctor'),
  ).toBeVisible();
});

test('incompatible herbs and an over-dose are flagged on their lines', async ({
  openApp,
  clinic,
}) => {
  await createHerb(clinic, '黑顺片');
  await createHerb(clinic, '法半夏', { maxDose: 9 });
  const app = await openConsultation(openApp, clinic);
  await typeInItemSearch(app, 'hsp\n6\nfbx\n10\n');
  await expect(app.getByName('group', '黑顺片')).toContainText('Incompatible with 法半夏');
  await expect(app.getByName('group', '法半夏')).toContainText('Above the maximum of 9 g');
});

test('two formulas that share a herb show the duplicate warning', async ({ openApp, clinic }) => {
  const lines = [
    buildLine(await createHerb(clinic, '白术'), 9),
    buildLine(await createHerb(clinic, '党参'), 9),
  ];
  await clinic.doctor.call(formulaApi.create, {
    name: '四君子汤',
    prescription: { type: 'herbal', lines },
  });
  const app = await openConsultation(openApp, clinic);
  await typeInItemSearch(app, 'bz\n10\n');
  await app.tap('Formulas');
  await app.fillFields({ 'Save this prescription as': '白术散' });
  await app.tap('Save');
  await app.tap('Remove this prescription');
  await app.tap('Remove');

  for (const name of ['四君子汤', '白术散']) {
    await app.tap('Formulas');
    await app.tap('Apply', app.getByName('group', name));
  }
  await expect(app.getByName('group', '白术')).toContainText(['Appears twice', 'Appears twice']);
});

test('a repeated line whose item was deleted is pointed out', async ({ openApp, clinic }) => {
  const item = await createItem(clinic, { stock: 1 });
  const { patient } = await createDispensedPrescription(clinic, [buildLine(item, 1)]);
  await clinic.pharmacist.call(itemApi.delete, { id: item.id });
  const app = await openConsultation(openApp, clinic, patient);
  await app.tap('Repeat');
  await expect(app.getByName('group', 'Amoxicillin')).toContainText('Deleted or changed');
  await app.tap('Finish');
  await expect(app.getText('Check the line for Amoxicillin.')).toBeVisible();
});

test('services and vital signs are saved with the visit', async ({ openApp, clinic }) => {
  await createService(clinic, { title: 'Acupuncture', price: 60 });
  const app = await openConsultation(openApp, clinic);
  await app.tap('Add');
  await app.choose('menuitem', 'Acupuncture');
  await expect(app.getByName('group', 'Visit total')).toContainText('¥60.00');
  await app.tap('Vital signs');
  await app.fillFields({ Systolic: '１３５', Diastolic: '85' });
  await app.tap('Finish');
  await expect
    .poll(() => clinic.doctor.list(visitApi.list))
    .toMatchObject([
      { vitals: { systolic: '135', diastolic: '85' }, charges: [{ amount: '60.00' }] },
    ]);
});
