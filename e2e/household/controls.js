import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

export const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const confirmDialog = (page, name) => clickButton(page.getByRole('dialog'), name);

export async function downloadText(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Records an expense from Home, in the account that the form proposes. */
export async function recordExpense({ page, navigate }, { amount, note }) {
  await navigate('/transaction/new');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await clickButton(page, 'Save');
  await page.waitForURL('/');
}

export async function expectMonthExpenses(devices, expectedText) {
  for (const { page } of devices) {
    await expect(page.getByTestId('month-expenses')).toHaveText(expectedText);
  }
}
