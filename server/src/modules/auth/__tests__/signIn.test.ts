import { authApi } from '@loquat/domain/auth/auth.api';
import { countStatuses, runConcurrently } from '@loquat/test/support/apiCaller';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { createUser, generatePhone } from '@loquat/test/support/testClinic';
import { expect } from 'vitest';

const test = serverTest.extend({
  credentials: async ({ anonymous, server }, use) => {
    const phone = generatePhone();
    await anonymous.call(authApi.sendCode, { phone });
    await use({ phone, code: server.getLastCode(phone) });
  },
});

test('a new phone signs in without a clinic', async ({ anonymous, credentials }) => {
  expect(await anonymous.call(authApi.verifyCode, credentials)).toMatchObject({
    token: expect.any(String),
    staff: null,
    invites: [],
  });
});

test('a code works once, even concurrently', async ({ anonymous, credentials }) => {
  const responses = await runConcurrently(4, () => anonymous.send(authApi.verifyCode, credentials));
  expect(countStatuses(responses)).toEqual({ 200: 1, 401: 3 });
});

test('a code expires after 5 minutes', async ({ anonymous, credentials, server }) => {
  server.clock.advanceMinutes(5);
  expect((await anonymous.send(authApi.verifyCode, credentials)).body.code).toBe('INVALID_CODE');
});

test.for([
  [4, 200],
  [5, 401],
])(
  'after %i wrong attempts the right code answers %i',
  async ([attemptCount, status], { anonymous, credentials }) => {
    await runConcurrently(attemptCount, () =>
      anonymous.send(authApi.verifyCode, { ...credentials, code: 'wrong' }),
    );
    expect((await anonymous.send(authApi.verifyCode, credentials)).status).toBe(status);
  },
);

test('a second code within a minute is refused with Retry-After', async ({
  anonymous,
  credentials,
}) => {
  const response = await anonymous.send(authApi.sendCode, credentials);
  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(50);
});

test('the 11th code for a phone within an hour is refused', async ({ anonymous, server }) => {
  const phone = generatePhone();
  const responses = [];
  for (let index = 0; index < 11; index++) {
    responses.push(await anonymous.send(authApi.sendCode, { phone }));
    server.clock.advanceMinutes(1);
  }
  expect(countStatuses(responses)).toEqual({ 200: 10, 429: 1 });
});

test('a token expires after 30 days', async ({ anonymous, credentials, server }) => {
  const { token } = await anonymous.call(authApi.verifyCode, credentials);
  server.clock.advanceDays(30);
  const response = await anonymous.send(
    authApi.getSession,
    {},
    { Authorization: `Bearer ${token}` },
  );
  expect(response.status).toBe(401);
});

test('signing out revokes the token', async ({ server }) => {
  const user = await createUser(server);
  await user.call(authApi.signOut);
  expect((await user.send(authApi.getSession)).status).toBe(401);
});

test("a code is mailed to the account's address on request", async ({ anonymous, server }) => {
  const user = await createUser(server);
  await user.call(authApi.updateAccount, { email: 'lin@example.com' });
  await anonymous.call(authApi.sendCode, { phone: user.phone, channel: 'mail' });
  expect(server.mailMessages).toMatchObject([
    { to: 'lin@example.com', text: expect.stringMatching(/\d{6}/) },
  ]);
});

test('a mail request does not reveal that a phone is unknown', async ({ anonymous }) => {
  const response = await anonymous.send(authApi.sendCode, {
    phone: generatePhone(),
    channel: 'mail',
  });
  expect(response.body).toEqual({ success: true, data: null });
});
