import { authApi } from '@loquat/domain/auth/auth.api';
import { createApiCaller } from '../support/apiCaller';
import { createUser, generatePhone } from '../support/testClinic';
import { blockApi, expect, signIn, test } from './fixtures';

test('a wrong code shows an inline error, and a pasted right one signs in', async ({
  openApp,
  clinic,
  server,
}) => {
  const app = await openApp();
  await app.fillFields({ 'Phone number': clinic.desk.phone });
  await app.tap('Send code');
  const firstCell = app.getByName('textbox', 'Sign-in code').first();
  await expect(firstCell).toBeFocused();
  const code = server.getLastCode(clinic.desk.phone);
  await firstCell.fill(code.replace(/\d/, (digit) => (Number(digit) + 1) % 10));
  await expect(app.getText('That code is wrong or has expired.')).toBeVisible();

  await firstCell.fill(code);
  await expect(app.getByName('heading', /Zhou Min/)).toBeVisible();
});

test('a rate-limit refusal shows how long to wait', async ({ openApp, server }) => {
  const phone = generatePhone();
  const app = await openApp();
  await app.fillFields({ 'Phone number': phone });
  await createApiCaller(server.url).call(authApi.sendCode, { phone });
  await app.tap('Send code');
  await expect(app.getText(/Please wait \d+ s/)).toBeVisible();
});

test('an unreachable server offers Retry', async ({ openApp }) => {
  const app = await openApp();
  const unblockApi = await blockApi(app);
  await app.fillFields({ 'Phone number': generatePhone() });
  await app.tap('Send code');
  await expect(app.getText('The server cannot be reached.')).toBeVisible();

  await unblockApi();
  await app.tap('Retry');
  await expect(app.getText('Enter the 6-digit code')).toBeVisible();
});

test('an invited person signs in and accepts', async ({ openApp, clinic, server }) => {
  const phone = generatePhone();
  const admin = await openApp(clinic.admin, '/settings?tab=staff');
  await admin.tap('Invite');
  await admin.fillFields({ Name: 'Sun Li', Phone: phone });
  await admin.tap('Invite');
  await expect(admin.getByName('group', 'Sun Li')).toContainText('Invited');

  const invitee = await openApp();
  await signIn(invitee, server, phone);
  await invitee.tap('Accept');
  await expect(invitee.getByName('heading', /Dr Sun Li/)).toBeVisible();
});

for (const [permissions, expected] of [
  [['geolocation'], 'Location recorded'],
  [[], 'Type the address instead'],
]) {
  test(`location with the permissions [${permissions}] shows "${expected}"`, async ({
    openApp,
    server,
  }) => {
    const app = await openApp(await createUser(server), '/', {
      permissions,
      geolocation: { latitude: 30.25, longitude: 120.17 },
    });
    await app.tap('Use my location');
    await expect(app.getText(expected)).toBeVisible();
  });
}

test("a person's language follows them to another device", async ({ openApp, clinic }) => {
  const app = await openApp(clinic.desk, '/account');
  await app.choose('radio', '简体中文');
  await expect
    .poll(() => clinic.desk.call(authApi.getSession))
    .toMatchObject({ user: { language: 'zh' } });
  await expect((await openApp(clinic.desk)).getButton('现场挂号')).toBeVisible();
});
