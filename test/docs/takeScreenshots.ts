import { dropDatabase } from '@loquat/dev/database';
import { seedDemoClinic } from '@loquat/dev/demo/seedDemoClinic';
import { DEMO_STAFF } from '@loquat/dev/demo/staff';
import { chromium } from '@playwright/test';
import { openAs, WEB_DIRECTORY } from '../support/browserSession';
import { getChromiumLaunchOptions } from '../support/chromium';
import { listDemoRoutes } from '../support/demoRoutes';
import { createUser } from '../support/testClinic';
import { createTestDatabase } from '../support/testDatabase';
import { START_TIME, startTestServer } from '../support/testServer';

const TIME_ZONE = 'Asia/Shanghai';
const SCREENS_BY_ROLE = {
  admin: ['dashboard', 'reports', 'storefront'],
  doctor: ['visits'],
  desk: ['queue', 'appointments', 'followUps'],
  pharmacist: ['dispense', 'expiry'],
};

const databaseUrl = await createTestDatabase();
const server = await startTestServer(databaseUrl, {
  webDirectory: WEB_DIRECTORY,
  variables: { PUBLIC_URL: 'https://clinic.example.com' },
});
const browser = await chromium.launch(getChromiumLaunchOptions());

async function openPage(user, route) {
  const viewport = { width: 1280, height: 800 };
  const page = await browser.newPage({ viewport, locale: 'en-GB', timezoneId: TIME_ZONE });
  await page.clock.setSystemTime(server.clock.getNow());
  await openAs(page, server.url, user, route);
  return page;
}

async function saveScreenshot(page, name) {
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: `docs/images/${name}.png` });
  await page.close();
}

async function writeConsultation(page) {
  await page.getByRole('button', { name: 'Start consultation' }).click();
  await page.getByLabel('Chief complaint').fill('Sleeping better, still tired in the afternoon.');
  await page.getByLabel('Diagnosis', { exact: true }).fill('Insomnia');
  await page.getByRole('button', { name: 'Repeat' }).first().click();
  await page.getByText('Saved', { exact: true }).waitFor();
}

try {
  server.clock.setNow(START_TIME);
  await seedDemoClinic(server.db, server.clock.getNow(), TIME_ZONE);
  const owner = await createUser(server, DEMO_STAFF[0].phone);
  const routes = await listDemoRoutes(owner);

  for (const { role, phone } of DEMO_STAFF) {
    const user = await createUser(server, phone);
    for (const name of SCREENS_BY_ROLE[role]) {
      await saveScreenshot(await openPage(user, routes[name]), name);
    }
  }
  const page = await openPage(owner, routes.dashboard);
  await writeConsultation(page);
  await saveScreenshot(page, 'consultation');
} finally {
  await browser.close();
  await server.stop();
  await dropDatabase(databaseUrl);
}
