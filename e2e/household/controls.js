export const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const confirmDialog = (page, name) => clickButton(page.getByRole('dialog'), name);
