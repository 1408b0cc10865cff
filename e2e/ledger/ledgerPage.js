import { expect } from '../support/fixtures.js';

/** The page object of the transaction and account screens on `device`. */
export function createLedgerPage(device) {
  const { page } = device;
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  // Screens below the top one stay mounted.
  const getVisible = (testId) => page.getByTestId(testId).filter({ visible: true });
  const pressButton = (name) => getByRole('button', name).click();

  return {
    ...device,
    getByRole,
    getVisible,
    pressButton,
    rows: page.getByTestId('transaction-list').getByTestId('transaction-row'),
    pressRadio: (name) => getByRole('radio', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),

    async selectOption(fieldLabel, optionName) {
      await pressButton(new RegExp(`^${fieldLabel}:`));
      await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },

    async saveForm() {
      await pressButton('Save');
      await expect(getByRole('button', 'Save')).toBeHidden();
    },
  };
}
