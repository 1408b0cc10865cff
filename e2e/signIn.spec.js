import { randomUUID } from 'node:crypto';

import { getLocalUrl } from '../dev/seed/emulatorClient.mjs';
import { fillField, getButton, getVisibleText, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const createEmail = () => `${randomUUID()}@kinpurse.test`;

async function listMails(email) {
  const mails = await (await fetch(`${getLocalUrl('inbox')}/api/email`)).json();
  return mails.filter(({ to }) => to[0].address === email);
}

/** Presses `buttonName`, and returns the code in the mail that arrives in the local inbox. */
async function requestCode(page, email, buttonName = 'Send code') {
  const earlierIds = (await listMails(email)).map(({ id }) => id);
  const findNewMail = async () =>
    (await listMails(email)).find(({ id }) => !earlierIds.includes(id));
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: buttonName }).click();
  await expect.poll(findNewMail).toBeDefined();
  return (await findNewMail()).text.match(/\b\d{8}\b/)[0];
}

test('a new user signs in, creates a EUR household and sees the empty state', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  const code = await requestCode(page, createEmail());
  await page.getByLabel('Sign-in code').fill(code === '00000000' ? '11111111' : '00000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await page.getByLabel('Sign-in code').fill(code);

  await fillField(page, 'Your name', 'Ana');
  await fillField(page, 'Household name', 'Casa Lima');
  await page.getByRole('button', { name: 'Base currency' }).click();
  const currencySheet = page.getByRole('dialog', { name: 'Base currency' });
  await currencySheet.getByLabel('Search').fill('euro');
  await currencySheet.getByRole('radio', { name: /^EUR/ }).click();
  await pressButton(page, 'Create household');

  await expect(getVisibleText(page, 'Add your first account').first()).toBeVisible();
  const replica = await page.evaluate(async () => {
    const { getDocuments, getWorkspace, queryTransactions } = globalThis.kinpurseDev;
    const transactions = await queryTransactions({}, { allowPartial: true });
    return { workspace: getWorkspace(), accounts: getDocuments('accounts'), transactions };
  });
  expect(replica).toMatchObject({
    workspace: { name: 'Casa Lima', baseCurrency: 'EUR' },
    accounts: [],
    transactions: [],
  });
});

test('sign-in offers a retry when the server is unreachable, and onboarding signs out', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  const email = createEmail();
  await page.route(`${getLocalUrl('functions')}/**`, (route) => route.abort(), { times: 1 });
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toBeVisible();

  const code = await requestCode(page, email, 'Try again');
  await page.getByLabel('Sign-in code').fill(code);
  await expect(getVisibleText(page, `Signed in as ${email}`)).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('Google, Apple and a code reach the same user', async ({ openDevice }) => {
  const { page } = await openDevice();
  const sessions = [];
  async function recordSessionAndSignOut() {
    await expect(page).not.toHaveURL(/sign-in/);
    sessions.push(await page.evaluate(() => globalThis.kinpurseDev.getSession()));
    await page.evaluate(() => globalThis.kinpurseDev.signOut());
  }

  for (const providerName of ['Google', 'Apple']) {
    await page.getByRole('button', { name: `Continue with ${providerName}` }).click();
    await recordSessionAndSignOut();
  }
  const code = await requestCode(page, sessions[0].email);
  await page.getByLabel('Sign-in code').fill(code);
  await recordSessionAndSignOut();
  expect([...new Set(sessions.map(({ userId }) => userId))]).toEqual([expect.any(String)]);
});
