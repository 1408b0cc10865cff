import { fileURLToPath } from 'node:url';

import { createLocalTranscriber } from '../dev/standIns/transcriber.mjs';
import { getButton, getField, getVisibleText, pressButton } from './support/controls.js';
import { getLaunchOptions } from './support/device.js';
import { expect, test } from './support/fixtures.js';

// flite's voice "rms" saying "I spent twenty five on groceries yesterday", 4.8 s long.
const RECORDING_PATH = fileURLToPath(new URL('recordings/groceries.wav', import.meta.url));

test.use({
  launchOptions: getLaunchOptions([`--use-file-for-fake-audio-capture=${RECORDING_PATH}%noloop`]),
});

async function holdRecordButton(page, seconds) {
  const button = getButton(page, 'Hold to record');
  await expect(button).toBeEnabled();
  await button.hover();
  await page.mouse.down();
  const readSeconds = async () =>
    parseInt((await page.getByRole('timer').textContent()).slice(2), 10);
  await expect.poll(readSeconds).toBeGreaterThanOrEqual(seconds);
}

test('without the microphone, Voice offers manual entry', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount();
  const { page } = await openDevice({ user: household.owner, path: '/voice', permissions: [] });

  await expect(getVisibleText(page, 'Microphone access is off')).toBeVisible();
  await pressButton(page, 'Enter it manually');
  await expect(getField(page, 'Amount')).toBeVisible();
});

test('a spoken recording becomes a voice draft, and a cancelled one sends nothing', async ({
  createHousehold,
  openDevice,
}) => {
  test.skip(!createLocalTranscriber(), 'ffmpeg or pocketsphinx is not installed');
  const household = await createHousehold();
  const account = await household.addAccount();
  const { page } = await openDevice({
    user: household.owner,
    path: '/voice',
    permissions: ['microphone'],
  });

  await holdRecordButton(page, 6);
  await page.mouse.up();
  const review = page.getByRole('dialog', { name: 'Review draft' });
  await expect(review.getByText(/“.*twenty five.*”/)).toBeVisible();
  await pressButton(review, 'Confirm');
  await expect(review).toBeHidden();
  expect(await household.listDocuments(`accounts/${account.id}/transactions`)).toContainEqual(
    expect.objectContaining({ amountMinor: 2500, source: 'voice' }),
  );

  await holdRecordButton(page, 1);
  await page.mouse.move(20, 700, { steps: 4 });
  await expect(getVisibleText(page, 'Release to cancel')).toBeVisible();
  await page.mouse.up();
  await expect(getVisibleText(page, 'What did you spend?')).toBeVisible();
  expect((await household.getWorkspace()).aiQuotaUsed).toBe(1);
});
