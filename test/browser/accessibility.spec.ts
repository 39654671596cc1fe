import { AxeBuilder } from '@axe-core/playwright';
import { seedDemoClinic } from '@loquat/dev/demo/seedDemoClinic';
import { DEMO_STAFF } from '@loquat/dev/demo/staff';
import { listDemoRoutes } from '../support/demoRoutes';
import { createUser } from '../support/testClinic';
import { expect, test } from './fixtures';

const DEVICES = {
  'a tablet in light mode': { viewport: { width: 1280, height: 800 }, colorScheme: 'light' },
  'a Chinese phone in dark mode': {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'zh-CN',
  },
};

async function listSeriousFindings(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const [name, device] of Object.entries(DEVICES)) {
  test(`no screen has a serious axe finding on ${name}`, async ({ openApp, server }) => {
    test.slow();
    await seedDemoClinic(server.db, server.clock.getNow(), 'Asia/Shanghai');
    const owner = await createUser(server, DEMO_STAFF[0].phone);
    const { page } = await openApp(owner, '/', device);
    for (const route of Object.values(await listDemoRoutes(owner))) {
      await page.goto(server.url + route);
      expect.soft(await listSeriousFindings(page), route).toEqual([]);
    }
  });
}

test('sign-in has no serious axe finding', async ({ openApp }) => {
  expect(await listSeriousFindings((await openApp()).page)).toEqual([]);
});

test('a form dialog has no serious axe finding', async ({ openApp, clinic }) => {
  const app = await openApp(clinic.desk, '/patients');
  await app.tap('Add');
  await app.tap('Add patient');
  expect(await listSeriousFindings(app.page)).toEqual([]);
});
