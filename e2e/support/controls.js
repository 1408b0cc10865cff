import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

// `scope` is a page or a locator. A string `name` must equal the whole accessible name.
export const getByRole = (scope, role, name) => scope.getByRole(role, { name, exact: true });
export const getButton = (scope, name) => getByRole(scope, 'button', name);
export const getField = (scope, name) => getByRole(scope, 'textbox', name);
export const getHeading = (scope, name) => getByRole(scope, 'heading', name);

// Screens below the top one stay mounted, and only a query by role skips them.
export const getVisibleElement = (scope, testId) =>
  scope.getByTestId(testId).filter({ visible: true });
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const getTransactionRows = (page) =>
  page.getByTestId('transaction-list').getByTestId('transaction-row');

export const pressButton = (scope, name) => getButton(scope, name).click();
export const pressRadio = (scope, name) => getByRole(scope, 'radio', name).click();
export const fillField = (scope, name, text) => getField(scope, name).fill(text);

/** Presses twice in one task of the page, so that no render can disable the button in between. */
export function pressButtonTwice(scope, name) {
  return getButton(scope, name).evaluate((button) => {
    button.click();
    button.click();
  });
}

export const confirmDialog = (page, buttonName) =>
  pressButton(page.getByRole('dialog'), buttonName);

export async function selectOption(page, fieldLabel, optionName) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function saveForm(scope) {
  await pressButton(scope, 'Save');
  await expect(getButton(scope, 'Save')).toBeHidden();
}

export async function downloadText(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}
