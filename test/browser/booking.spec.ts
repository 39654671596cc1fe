import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { createAppointment } from '../support/factories';
import { expect, test } from './fixtures';

test('a booking made on a phone without JavaScript becomes a ticket', async ({
  openApp,
  clinic,
}) => {
  const admin = await openApp(clinic.admin, '/storefront');
  await admin.choose('switch', 'Publish');
  const link = await admin.getField('Public link').inputValue();

  const patient = await openApp(undefined, link, {
    viewport: { width: 390, height: 844 },
    javaScriptEnabled: false,
  });
  await patient.page.getByText('10:30', { exact: true }).click();
  await patient.fillFields({
    "Patient's name": 'Sun Hao',
    Phone: '138 0013 8000',
    'Reason for the visit': 'Cough',
  });
  await patient.tap('Request appointment');
  await expect(patient.page.getByRole('status')).toHaveText('Waiting for confirmation');

  await admin.openSection('Dashboard');
  await admin.tap('Confirm');
  await expect(admin.getButton('Mark arrived')).toBeVisible();
  await patient.page.reload();
  await expect(patient.page.getByRole('status')).toHaveText('Confirmed');

  await admin.tap('Mark arrived');
  await expect
    .poll(() => clinic.desk.list(ticketApi.list))
    .toMatchObject([{ bookedTime: '10:30', patient: { name: 'Sun Hao' } }]);
});

test('an appointment is rescheduled from the week grid', async ({ openApp, clinic }) => {
  await createAppointment(clinic);
  const app = await openApp(clinic.desk, '/appointments');
  await app.choose('tab', 'Week');
  await app.tap('Wang Fang · 09:00 · Confirmed');
  await app.tap('Actions for Wang Fang');
  await app.choose('menuitem', 'Reschedule');
  await app.choose('radio', '14:30');
  await app.tap('Save');
  await expect(app.getByName('dialog', 'Appointments')).toContainText('Thu 14 Jan 14:30');
});

test("a doctor's changed hours show in the storefront's preview", async ({ openApp, clinic }) => {
  const app = await openApp(clinic.admin, '/storefront');
  await app.tap('Hours');
  await app.tap('Add hours on Sun');
  await app.fillFields({ 'Sun start': '9:00', 'Sun end': '11:30' });
  await app.tap('Save');
  await expect(app.page.frameLocator('iframe').getByText('09:00–11:30')).toBeVisible();
});
