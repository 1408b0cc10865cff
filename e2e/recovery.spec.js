import { getVisibleElement, pressButton } from './support/controls.js';
import { recordExpense } from './support/flows.js';
import { expect, test } from './support/syncFixtures.js';

/** Overwrites the start of the database. expo-sqlite keeps its own 4,096-byte header before it. */
async function corruptDatabaseFiles() {
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    if ((await handle.getFile()).size <= 4096) continue;
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: 4096, data: new Uint8Array(512).fill(255) });
    await stream.close();
  }
}

test('a damaged replica is downloaded again, and its unsent expense is kept', async ({
  device: { page, restart, setOffline },
  household,
}) => {
  await setOffline(true);
  await recordExpense(page, { amount: '12.50' });
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
  await expect(() => page.evaluate(corruptDatabaseFiles)).toPass();
  await setOffline(false);

  await restart();
  await pressButton(page, 'Download my data again');
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€52.50');
  await expect.poll(() => household.listAmounts()).toEqual([1250, 4000]);
});

test('a second tab explains why it waits, and opens once the first closes', async ({
  device: { page, context },
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(
    secondPage.getByRole('heading', { name: 'Kinpurse is open in another tab' }),
  ).toBeVisible();

  await page.close();
  await expect(secondPage.getByTestId('month-expenses')).toHaveText('€40.00');
});
