import { displayApi } from '@loquat/domain/queue/display.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { range } from 'es-toolkit';
import { createPatient, createTicket } from '../support/factories';
import { expect, test } from './fixtures';

test('a ticket moves to another doctor', async ({ openApp, clinic }) => {
  await clinic.addStaff('doctor', 'Sun Li');
  await createTicket(clinic);
  const app = await openApp(clinic.desk, '/queue');
  await app.tap('Actions for Wang Fang');
  await app.choose('menuitem', 'Move to Dr Sun Li');
  await expect(app.getByName('region', 'Dr Sun Li')).toContainText('Wang Fang');
});

test('a long lane renders its last rows only when scrolled to', async ({ openApp, clinic }) => {
  for (const number of range(1, 81)) {
    await createTicket(clinic, {
      patient: await createPatient(clinic, { name: `Patient ${number}` }),
    });
  }
  const app = await openApp(clinic.desk, '/queue');
  const lastRow = app.getByName('group', 'Patient 80');
  await app.getByName('group', 'Patient 11').hover();
  await expect(lastRow).not.toBeAttached();
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(lastRow).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await expect(app.getButton('Call next')).toBeInViewport();
});

test("a phone reaches each doctor's lane by a tab", async ({ openApp, clinic }) => {
  await createTicket(clinic, { doctor: await clinic.addStaff('doctor', 'Sun Li') });
  const app = await openApp(clinic.desk, '/queue', { viewport: { width: 390, height: 800 } });
  await app.choose('tab', 'Sun Li (1)');
  await expect(app.getByName('region', 'Dr Sun Li')).toContainText('Wang Fang');
});

test('a ticket is called out of turn', async ({ openApp, clinic }) => {
  await createTicket(clinic);
  await createTicket(clinic, { patient: await createPatient(clinic, { name: 'Liu Yang' }) });
  const app = await openApp(clinic.desk, '/queue');
  await app.tap('Actions for Liu Yang');
  await app.choose('menuitem', 'Call now');
  await expect(app.getByName('group', 'Called')).toContainText('Liu Yang');
});

test('a patient who left is removed from the board', async ({ openApp, clinic }) => {
  await createTicket(clinic);
  const app = await openApp(clinic.desk, '/queue');
  await app.tap('Actions for Wang Fang');
  await app.choose('menuitem', 'Mark as left');
  await app.tap('Mark as left');
  await app.tap('Call next');
  await expect(app.getText('No one waiting.')).toBeVisible();
});

test('the display runs signed out, masks names and speaks each number', async ({
  openApp,
  clinic,
}) => {
  const ticket = await createTicket(clinic, {
    patient: await createPatient(clinic, { name: '王小芳' }),
  });
  const app = await openApp(clinic.desk, '/queue');
  await app.tap('Waiting-room display');
  await app.tap('Sign out and show it here');
  await app.page.evaluate(() => {
    globalThis.spokenTexts = [];
    globalThis.speechSynthesis.speak = ({ text }) => globalThis.spokenTexts.push(text);
  });
  await app.tap('Turn sound on');
  await clinic.doctor.call(ticketApi.call, ticket);

  await expect(app.getByName('region', 'Lin Tao')).toContainText('Please come in1王*芳');
  await expect
    .poll(() => app.page.evaluate(() => globalThis.spokenTexts))
    .toEqual(['Number 1, please see Doctor Lin Tao.']);
  expect((await clinic.desk.send(ticketApi.list)).status).toBe(401);
});

test("the display shows each of five doctors' numbers without scrolling", async ({
  openApp,
  clinic,
}) => {
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    const { id } = await createTicket(clinic, { doctor: await clinic.addStaff('doctor', name) });
    await clinic.desk.call(ticketApi.call, { id });
  }
  const display = await openApp(
    null,
    `/display/${(await clinic.desk.call(displayApi.getLink)).key}`,
  );
  await expect(display.getText(/^5$/)).toBeInViewport({ ratio: 1 });
});
