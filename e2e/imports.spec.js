import { addDays } from '@kinpurse/domain';

import {
  confirmDialog,
  downloadText,
  getButton,
  getByRole,
  getHeading,
  getVisibleText,
  pressButton,
} from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';

async function chooseFile(page, lines) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles({
    name: 'bank.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

async function continueToStep(page, heading) {
  await pressButton(page, 'Continue');
  await expect(getHeading(page, heading)).toBeVisible();
}

test('a bank file is reviewed, imported once, and undone', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const account = await household.addAccount({ openingBalanceMinor: 50000 });
  await household.addTransactions([{ accountId: account.id, amountMinor: 450, note: 'coffee' }]);
  const date = addDays(getToday(), -1);
  const lines = [
    'Datum;Empfänger;Betrag',
    `${date};Aurora;-4,50`,
    `${date};Bakery;-12,00`,
    'Summe;;-16,50',
  ];
  const { page, navigate } = await openDevice({ user: household.owner, path: '/import' });

  await chooseFile(page, lines);
  await expect(getVisibleText(page, '€16.50')).toBeVisible();
  await expect(getVisibleText(page, '1 line skipped')).toBeVisible();
  await continueToStep(page, 'Accounts');
  await expect(page.getByRole('switch', { name: 'Keep today’s balance' })).toBeChecked();
  await continueToStep(page, 'Review');
  await expect(getByRole(page, 'radio', 'Same, skip it')).toBeChecked();
  await pressButton(page, 'Import 1 transaction');
  await pressButton(page, 'See transactions');
  await expect(page.getByRole('button', { name: /Bakery/ })).toBeVisible();

  await navigate('/import');
  await chooseFile(page, lines);
  await continueToStep(page, 'Accounts');
  await continueToStep(page, 'Review');
  await expect(getVisibleText(page, '1 is already in Kinpurse')).toBeVisible();
  await pressButton(page, 'Done');

  await pressButton(page, 'Undo');
  await confirmDialog(page, 'Undo import');
  await expect(page.getByRole('group', { name: 'bank.csv' })).toContainText('Undone');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /coffee/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Bakery/ })).toBeHidden();
});

test('an ambiguous file asks with examples before it shows totals', async ({
  createHousehold,
  openDevice,
}) => {
  const { owner } = await createHousehold();
  const year = Number(getToday().slice(0, 4)) - 1;
  const { page } = await openDevice({ user: owner, path: '/import' });

  await chooseFile(page, ['Date,Item,Cost', `03/04/${year},Books,20`, `05/04/${year},Shoes,60`]);
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await page.getByRole('button', { name: `Apr 3, ${year}` }).click();
  await page.getByRole('button', { name: 'The other way round' }).click();
  await expect(getVisibleText(page, `Apr 3, ${year} – Apr 5, ${year}`)).toBeVisible();
  await expect(getVisibleText(page, /^[-−]€60\.00$/)).toBeVisible();
});

test("an export leaves out a partner's private rows, and imports into a new household", async ({
  createHousehold,
  openDevice,
}) => {
  const [source, target] = await Promise.all([
    createHousehold({ members: [{}, { displayName: 'Ben' }] }),
    createHousehold(),
  ]);
  const account = await source.addAccount({ openingBalanceMinor: 50000 });
  const privateAccount = await source.addAccount({
    user: source.users[1],
    visibility: 'private_amounts',
  });
  await source.addTransactions([
    { accountId: account.id, amountMinor: 1250, categoryId: 'groceries', note: 'Market' },
    { accountId: privateAccount.id, amountMinor: 9000, categoryId: 'gifts', note: 'watch' },
  ]);
  const { page: sourcePage } = await openDevice({ user: source.owner, path: '/export' });
  const csvText = await downloadText(sourcePage, 'Export CSV');
  for (const text of [csvText, await downloadText(sourcePage, 'Export JSON')]) {
    expect(text).toContain('Market');
    expect(text).not.toContain('watch');
  }

  const { page } = await openDevice({ user: target.owner, path: '/import' });
  await chooseFile(page, [csvText]);
  await continueToStep(page, 'Accounts');
  await expect(getVisibleText(page, '€487.50')).toBeVisible();
  await continueToStep(page, 'Categories');
  await continueToStep(page, 'Review');
  await pressButton(page, 'Import 1 transaction');
  await expect(getVisibleText(page, '1 transaction imported')).toBeVisible();
});
