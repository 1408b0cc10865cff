import { findLayoutDefects, listAxeViolations } from './support/auditScreen.js';
import { getVisibleElement } from './support/controls.js';
import { PHONE_OPTIONS, signInUser } from './support/device.js';
import { createExtremeHousehold } from './support/extremeHousehold.js';
import { expect, getToday, test } from './support/fixtures.js';
import { listHouseholdRoutes } from './support/routes.js';

const DEVICE_OPTIONS = {
  locale: 'el-GR',
  viewport: { width: 320, height: 640 },
  permissions: ['microphone'],
};
const AMOUNT_PATTERN = /\d\s?[€$]|\d\.\d{3}\.\d{3}|\d[kMB]\b/;

// Each value is the test id of content that mounts after the screen's first frame.
const TAB_ROUTES = {
  '/insights': 'trend-chart',
  '/transactions': 'transaction-row',
  '/shopping': null,
  '/': 'occurrence-row',
};

const STACK_ROUTES = [
  '/accounts',
  '/accounts/new',
  '/accounts/bank',
  '/accounts/private',
  '/accounts/edit/bank',
  '/assistant',
  '/budgets',
  '/categories',
  '/checkout?listId=list',
  '/delete-account',
  '/delete-household',
  '/export',
  '/goals',
  '/goals/new',
  '/goals/goal',
  '/goals/edit/goal',
  '/import',
  '/join',
  '/join/ABCD2345',
  '/members',
  '/premium',
  '/rates',
  '/scheduled',
  '/scheduled/new',
  '/scheduled/bill',
  `/scheduled/bill/${getToday()}`,
  '/settings',
  '/sync',
  '/transaction/new',
  '/transaction/own',
  '/transaction/read-only',
  '/voice',
  '/missing',
];

async function openRoute({ page, navigate }, route, deferredTestId) {
  await navigate(route);
  await page.waitForURL((url) => url.pathname === route.split('?')[0]);
  if (deferredTestId) await getVisibleElement(page, deferredTestId).first().waitFor();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}

async function toggleColorScheme(page) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorScheme = isDark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

/** Only colours differ between the themes, so the second one runs only the contrast rule. */
async function auditScreen(page, route) {
  const defects = [...(await findLayoutDefects(page)), ...(await listAxeViolations(page))];
  await toggleColorScheme(page);
  defects.push(...(await listAxeViolations(page, { ruleIds: ['color-contrast'] })));
  expect.soft(defects, route).toEqual([]);
}

/** Goes back after each stack screen, so that hidden screens do not accumulate in the document. */
async function visitHouseholdRoutes(device, checkScreen) {
  for (const [route, deferredTestId] of Object.entries(TAB_ROUTES)) {
    await openRoute(device, route, deferredTestId);
    await checkScreen(device.page, route);
  }
  for (const route of STACK_ROUTES) {
    await openRoute(device, route);
    await checkScreen(device.page, route);
    await device.page.goBack();
    await expect(device.page.getByTestId('month-net')).toBeVisible();
  }
}

test('the route lists cover every household route file', () => {
  const paths = [...Object.keys(TAB_ROUTES), ...STACK_ROUTES].map((route) => route.split('?')[0]);
  const uncoveredPatterns = listHouseholdRoutes()
    .map((route) => route.replace(/\[\w+]/g, '[^/]+'))
    .filter((pattern) => !paths.some((path) => new RegExp(`^${pattern}$`).test(path)));
  expect(uncoveredPatterns).toEqual([]);
});

test.describe('with 60-character names and nine-digit amounts, at 320 points in Greek', () => {
  test.slow();
  let user;
  test.beforeEach(async () => {
    user = (await createExtremeHousehold()).owner;
  });

  test('every household screen is accessible and fits', async ({ openDevice }) => {
    const device = await openDevice({ ...DEVICE_OPTIONS, user });
    await visitHouseholdRoutes(device, auditScreen);
  });

  test('every household screen also fits at 390 points', async ({ openDevice }) => {
    const device = await openDevice({ ...DEVICE_OPTIONS, viewport: PHONE_OPTIONS.viewport, user });
    await visitHouseholdRoutes(device, async (page, route) => {
      expect.soft(await findLayoutDefects(page), route).toEqual([]);
    });
  });

  test('hide-amounts leaves no amount outside a form field', async ({ openDevice }) => {
    const device = await openDevice({ ...DEVICE_OPTIONS, user });
    await expect(device.page.getByTestId('month-net')).toHaveText(AMOUNT_PATTERN);
    await device.page.getByRole('button', { name: 'Απόκρυψη ποσών' }).click();

    await visitHouseholdRoutes(device, async (page, route) => {
      // A buyer must see the prices.
      if (route === '/premium') return;
      const body = page.locator('body');
      const lines = `${await body.innerText()}\n${await body.ariaSnapshot()}`.split('\n');
      expect
        .soft(
          lines.filter((line) => AMOUNT_PATTERN.test(line)),
          route,
        )
        .toEqual([]);
    });
  });
});

test('sign-in and onboarding are accessible and fit', async ({ openDevice, createUser }) => {
  const { page } = await openDevice(DEVICE_OPTIONS);
  await expect(page.getByRole('textbox')).toBeVisible();
  await auditScreen(page, '/sign-in');

  await signInUser(page, await createUser());
  await page.waitForURL('/onboarding');
  await auditScreen(page, '/onboarding');
});
