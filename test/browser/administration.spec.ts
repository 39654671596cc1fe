import { startVisit } from '../support/factories';
import { expect, test } from './fixtures';

test('an adapted template changes the sheet and the record fields', async ({ openApp, clinic }) => {
  const admin = await openApp(clinic.admin, '/settings?tab=template');
  await expect(admin.getByName('radio', 'General')).toBeChecked();
  await admin.tap('Adapt for this clinic');
  await admin.fillFields({ Department: 'Internal medicine' });
  await admin.choose('checkbox', 'Syndrome');
  await admin.tap('Save');
  await expect(admin.page.frameLocator('iframe').getByText('Internal medicine')).toBeVisible();

  const doctor = await openApp(clinic.doctor, `/consultation/${(await startVisit(clinic)).id}`);
  await expect(doctor.getField('Syndrome')).toBeVisible();
});

test('an article that an admin adds opens in the reader', async ({ openApp, clinic }) => {
  const app = await openApp(clinic.admin, '/learning');
  await app.choose('tab', 'Chronic disease prevention');
  await app.tap('Add article');
  await app.fillFields({ Title: 'Winter walks', Text: 'Walk after lunch.' });
  await app.tap('Save');
  await app.tap(/^Winter walks/);
  await expect(app.page.getByRole('main')).toContainText('Walk after lunch.');
});
