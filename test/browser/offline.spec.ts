import { authApi } from '@loquat/domain/auth/auth.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import { createPatient, createTicket, startVisit } from '../support/factories';
import { blockApi, expect, signIn, test } from './fixtures';

const readStorage = (app) => () => app.page.evaluate(() => JSON.stringify(globalThis.localStorage));

async function writeNoteOffline(app) {
  await expect.poll(readStorage(app)).toContain('Wang Fang');
  const unblockApi = await blockApi(app);
  await app.tap('Add note');
  await app.fillFields({ Note: 'Call her daughter first' });
  await app.tap('Save');
  await expect(app.getText('Waiting to send')).toBeVisible();
  return unblockApi;
}

test('a note written offline survives a reload and arrives once', async ({ openApp, clinic }) => {
  const { id } = await createPatient(clinic);
  const app = await openApp(clinic.desk, `/patients?id=${id}`);
  const unblockApi = await writeNoteOffline(app);
  await app.page.reload();
  await expect(app.getText(/^Offline.*Data is \d+ min old/)).toBeVisible();
  await expect(app.getByName('group', 'Call her daughter first')).toContainText('Waiting to send');

  await unblockApi();
  await expect(app.getText('Waiting to send')).toBeHidden();
  expect(await clinic.desk.list(patientApi.listNotes, { id })).toMatchObject([
    { text: 'Call her daughter first' },
  ]);
});

test('an unsent note survives an expired token', async ({ openApp, clinic, server }) => {
  const { id } = await createPatient(clinic);
  const app = await openApp(clinic.desk, `/patients?id=${id}`);
  const unblockApi = await writeNoteOffline(app);
  await clinic.desk.call(authApi.signOut);
  await unblockApi();

  await signIn(app, server, clinic.desk.phone);
  await expect
    .poll(() => clinic.doctor.list(patientApi.listNotes, { id }))
    .toMatchObject([{ authorName: 'Zhou Min' }]);
});

test('a note that the server refuses stays visible to its author', async ({ openApp, clinic }) => {
  const { id } = await createPatient(clinic);
  const app = await openApp(clinic.desk, `/patients?id=${id}`);
  const unblockApi = await writeNoteOffline(app);
  await clinic.admin.call(patientApi.delete, { id });
  await unblockApi();

  await app.tap('Open');
  await expect(app.getByName('region', 'Unsent notes')).toContainText(
    'Not acceptedCall her daughter first',
  );
});

test('consultation text written offline becomes an addendum if the visit was closed elsewhere', async ({
  openApp,
  clinic,
}) => {
  const { id } = await startVisit(clinic);
  const app = await openApp(clinic.doctor, `/consultation/${id}`);
  await expect(app.getField('Notes')).toBeVisible();
  const unblockApi = await blockApi(app);
  await app.fillFields({ Notes: 'Wheezing on the left' });
  await expect(app.getButton('Finish')).toBeDisabled();
  await clinic.doctor.call(visitApi.finish, { id, complaint: 'Cough', diagnosis: 'Bronchitis' });

  await unblockApi();
  await expect(app.getByName('region', 'Visit finished')).toContainText(
    /Addendum.*Wheezing on the left/,
  );
});

for (const [failure, loseReply] of [
  ['is lost', (route) => route.abort()],
  ['times out', () => undefined],
]) {
  test(`Retry calls no second ticket when the reply ${failure} after the commit`, async ({
    openApp,
    clinic,
  }) => {
    await createTicket(clinic);
    await createTicket(clinic);
    const app = await openApp(clinic.desk, '/queue');
    await app.page.route(
      '**/call-next',
      async (route) => {
        await route.fetch();
        await loseReply(route);
      },
      { times: 1 },
    );
    await app.tap('Call next');
    await expect(app.getButton('Retry')).toBeVisible({ timeout: 25_000 });

    const [response] = await Promise.all([
      app.page.waitForResponse('**/call-next'),
      app.tap('Retry'),
    ]);
    expect((await response.json()).data.number).toBe(1);
    expect(await clinic.desk.list(ticketApi.list)).toMatchObject([
      { status: 'called' },
      { status: 'waiting' },
    ]);
  });
}

test('sign-out leaves no record on the device', async ({ openApp, clinic }) => {
  await createPatient(clinic);
  const app = await openApp(clinic.doctor, '/patients');
  await expect.poll(readStorage(app)).toContain('Wang Fang');
  await app.openSection('My account');
  await app.tap('Sign out');
  await expect(app.getField('Phone number')).toBeVisible();
  await app.page.goBack();
  await expect(app.getField('Phone number')).toBeVisible();
  await expect.poll(readStorage(app)).toBe('{}');
});

test('a screen that throws shows a way back', async ({ openApp, clinic }) => {
  const app = await openApp(clinic.admin, '/queue');
  await app.page.route('**/api/reports*', (route) =>
    route.fulfill({ json: { success: true, data: {} } }),
  );
  await app.openSection('Reports');
  await expect(app.getText('This screen ran into a problem')).toBeVisible();
  app.errors.length = 0;

  await app.tap('Go to the dashboard');
  await expect(app.getByName('heading', /Chen Hui/)).toBeVisible();
});

test('a search made offline finds the patients that the device has loaded', async ({
  openApp,
  clinic,
}) => {
  await createPatient(clinic, { name: 'Qian Wei' });
  await createPatient(clinic, { name: 'Han Xue' });
  const app = await openApp(clinic.desk, '/patients');
  await expect(app.getText('Han Xue')).toBeVisible();
  await blockApi(app);
  await app.fillFields({ 'Name, pinyin, phone or number': 'qian' });
  await expect(app.getText(/^Offline/)).toBeVisible();
  await expect(app.getText('Han Xue')).toBeHidden();
  await expect(app.getText('Qian Wei')).toBeVisible();
});
