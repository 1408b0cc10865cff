import { createLedgerPage } from '../ledger/ledgerPage.js';
import { expect, test as baseTest } from '../support/fixtures.js';

export { expect };

export const test = baseTest.extend({
  /** A household whose account 'checking' holds one expense of 40.00. */
  household: async ({ createHousehold }, use) => {
    const household = await createHousehold();
    await household.addAccount({ id: 'checking' });
    await household.addTransactions([{ accountId: 'checking', amountMinor: 4000 }]);
    const listAmounts = async (accountId = 'checking') =>
      (await household.listDocuments(`accounts/${accountId}/transactions`))
        .map(({ amountMinor }) => amountMinor)
        .sort((left, right) => left - right);
    await use({ ...household, listAmounts });
  },

  /** The owner's device, on Home, with the household downloaded. */
  app: async ({ household, openDevice }, use) => {
    // A page that loads offline has no loopback address, so it needs this to reach the emulators.
    const permissions = ['local-network-access'];
    const app = createLedgerPage(await openDevice({ user: household.owner, permissions }));
    await expect(app.getByRole('button', /^Checking/)).toContainText('€40.00');
    await use({
      ...app,
      pendingMarks: app.page.getByText('Pending', { exact: true }).filter({ visible: true }),
      async addExpense(amountText, accountName) {
        await app.pressButton('Add transaction');
        await app.fillField('Amount', amountText);
        if (accountName) await app.selectOption('Account', accountName);
        await app.saveForm();
      },
    });
  },
});
