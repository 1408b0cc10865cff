import { expect, test } from './syncFixtures.js';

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
  app,
  household,
}) => {
  await app.setOffline(true);
  await app.addExpense('12.50');
  await app.page.route('**/closed', (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await app.page.goto('/closed');
  await expect(() => app.page.evaluate(corruptDatabaseFiles)).toPass();
  await app.setOffline(false);

  await app.restart();
  await app.pressButton('Download my data again');
  await expect(app.getVisible('month-expenses')).toHaveText('€52.50');
  await expect.poll(() => household.listAmounts()).toEqual([1250, 4000]);
});

test('a second tab explains why it waits, and opens once the first closes', async ({ app }) => {
  const secondPage = await app.context.newPage();
  await secondPage.goto('/');
  await expect(
    secondPage.getByRole('heading', { name: 'Kinpurse is open in another tab' }),
  ).toBeVisible();

  await app.page.close();
  await expect(secondPage.getByTestId('month-expenses')).toHaveText('€40.00');
});
