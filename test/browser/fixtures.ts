import { dropDatabase } from '@loquat/dev/database';
import { test as baseTest, expect } from '@playwright/test';
import { openAs, WEB_DIRECTORY } from '../support/browserSession';
import { createTestClinic } from '../support/testClinic';
import { createTestDatabase } from '../support/testDatabase';
import { START_TIME, startTestServer } from '../support/testServer';

/** Chromium itself logs every refused or failed request. */
const NETWORK_MESSAGE = /^Failed to load resource: (net::|.* status of 4\d\d)/;

/** A page with shorthands for what staff do. */
function createApp(page) {
  const getByName = (role, name, scope = page) => scope.getByRole(role, { name, exact: true });
  // A dialog comes last in the document, so `last()` finds the control in front.
  const getButton = (name, scope = page) => getByName('button', name, scope).last();
  const getField = (name, scope = page) => getByName('textbox', name, scope).last();
  return {
    page,
    getButton,
    getField,
    getByName,
    getText: (text) => page.getByText(text).last(),
    tap: (name, scope = page) => getButton(name, scope).click(),
    choose: (role, name) => getByName(role, name).last().click(),
    openSection: (name) => page.getByRole('link', { name: new RegExp(`^${name}`) }).click(),
    async fillFields(values, scope = page) {
      for (const [name, value] of Object.entries(values)) await getField(name, scope).fill(value);
    },
    getTapCount: () => page.evaluate(() => globalThis.tapCount),
  };
}

export const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const databaseUrl = await createTestDatabase();
      const server = await startTestServer(databaseUrl, { webDirectory: WEB_DIRECTORY });
      await use(server);
      await server.stop();
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use) => {
    workerServer.clock.setNow(START_TIME);
    await use(workerServer);
  },

  clinic: async ({ server }, use) => use(await createTestClinic(server)),

  /** Opens `route` in a new window, signed in as `actor` if given. A console error fails the test. */
  openApp: async ({ browser, server }, use) => {
    const errors = [];
    const contexts = [];
    await use(async (actor, route = '/', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE.test(message.text()))
          errors.push(message.text());
      });
      await context.addInitScript(() => {
        globalThis.tapCount = 0;
        globalThis.addEventListener('pointerdown', () => globalThis.tapCount++, true);
      });
      const page = await context.newPage();
      if (actor) await openAs(page, server.url, actor, route);
      else await page.goto(new URL(route, server.url).href);
      return { ...createApp(page), errors };
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});

export { expect };

export async function signIn(app, server, phone) {
  await app.fillFields({ 'Phone number': phone });
  await app.tap('Send code');
  await expect(app.getByName('textbox', 'Sign-in code').first()).toBeFocused();
  await app.page.keyboard.type(server.getLastCode(phone));
}

/** Types into the item search. `\n` is Enter. */
export async function typeInItemSearch(app, keys) {
  await app.getField('Item name or initials').focus();
  await app.page.keyboard.type(keys);
}

/** Makes the API unreachable while the page itself still loads. Returns a function that undoes it. */
export async function blockApi(app) {
  await app.page.route('**/api/**', (route) => route.abort());
  return () => app.page.unroute('**/api/**');
}
