import { expect } from '@playwright/test';

import { fillField, getVisibleElement, pressButton, saveForm, selectOption } from './controls.js';

/** Records an expense from a tab. Without `accountName`, it uses the account that the form proposes. */
export async function recordExpense(page, { amount, note, accountName }) {
  await pressButton(page, 'Add transaction');
  await fillField(page, 'Amount', amount);
  if (note) await fillField(page, 'Note', note);
  if (accountName) await selectOption(page, 'Account', accountName);
  await saveForm(page);
}

export async function sendAssistantRequest(page, text) {
  await fillField(page, 'Ask the assistant', text);
  await pressButton(page, 'Send');
}

/** Waits until Home shows `expectedText` as the month's expenses on each of `devices`. */
export async function expectMonthExpenses(devices, expectedText) {
  for (const { page } of devices) {
    await expect(getVisibleElement(page, 'month-expenses')).toHaveText(expectedText);
  }
}
