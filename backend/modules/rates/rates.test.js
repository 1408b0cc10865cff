import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { getSummaryRequestPath, getWorkspacePath, listMonths } from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const createQuote = (toCurrency, rate, date = '2027-03-15') => ({
  fromCurrency: 'EUR',
  toCurrency,
  rate,
  date,
});
const manualRate = { fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.9', date: '2027-03-15' };

let backend, household, feedRates;

beforeEach(async () => {
  feedRates = [createQuote('USD', '1.1'), createQuote('GBP', '0.85'), createQuote('JPY', '165')];
  backend = createTestBackend({
    rateFeed: { fetchRates: async () => ({ sourceName: 'Bank', rates: feedRates }) },
  });
  household = await createTestHousehold(backend);
  await household.addAccount(household.owner, { currency: 'USD' });
});
afterEach(() => backend.close());

const listRates = async ({ listDocuments } = household) =>
  (await listDocuments('exchangeRates')).map(({ id, rate, source }) => `${id} ${rate} ${source}`);

test('a manual rate is saved, corrected and deleted, each requesting private summaries', async () => {
  const { owner, member, workspaceId, addAccount } = household;
  const account = await addAccount(owner, { visibility: 'private_amounts', currency: 'USD' });
  const summaryRequest = backend.firestore.doc(getSummaryRequestPath(workspaceId, account.id));

  for (const [operation, input, expectedRates] of [
    ['saveExchangeRate', manualRate, ['USD_EUR_2027-03-15 0.9 manual']],
    ['saveExchangeRate', { ...manualRate, rate: '0.92' }, ['USD_EUR_2027-03-15 0.92 manual']],
    ['deleteExchangeRate', { rateId: 'USD_EUR_2027-03-15' }, []],
  ]) {
    await summaryRequest.delete();
    await member.call(operation, input);
    assert.deepEqual(await listRates(), expectedRates);
    assert.deepEqual((await summaryRequest.get()).get('months'), listMonths('2027-03', '2029-04'));
  }

  await member.call('saveExchangeRate', { ...manualRate, date: '2001-01-01' });
  assert.equal((await summaryRequest.get()).get('isFullRebuild'), true);
});

test('an invalid manual rate is rejected with its reason', async () => {
  for (const [changes, reason] of [
    [{ rate: '0' }, 'validation.rateInvalid'],
    [{ rate: '-1' }, 'validation.rateInvalid'],
    [{ rate: 0.9 }, 'validation.rateRequired'],
    [{ toCurrency: 'USD' }, 'rates.sameCurrency'],
    [{ date: '2027-02-30' }, 'validation.dateInvalid'],
    [{ date: '2029-03-16' }, 'validation.dateTooLate'],
  ]) {
    await assertRejectsWithReason(
      household.owner.call('saveExchangeRate', { ...manualRate, ...changes }),
      reason,
    );
  }
});

test('a refresh stores recent rates of the currencies in use, and names those that the feed lacks', async () => {
  const { owner, addAccount } = household;
  feedRates.push(createQuote('USD', '1.3', '2026-01-05'));
  await owner.call('updateWorkspace', { baseCurrency: 'GBP' });
  await addAccount(owner, { currency: 'KWD' });

  assert.deepEqual(await owner.call('refreshExchangeRates'), {
    updatedCount: 2,
    unavailableCurrencies: ['KWD'],
  });
  assert.deepEqual(await listRates(), [
    'EUR_GBP_2027-03-15 0.85 fetched',
    'EUR_USD_2027-03-15 1.1 fetched',
  ]);
  const { result, documents } = await owner.request('refreshExchangeRates');
  assert.equal(result.updatedCount, 0);
  assert.deepEqual(
    documents.map(({ data }) => data.rateFeedSourceName),
    ['Bank'],
  );
});

test('a fetched rate never replaces a manual one, in either direction', async () => {
  feedRates.push(createQuote('USD', '1.2', '2027-03-12'));
  await household.owner.call('saveExchangeRate', manualRate);
  await household.owner.call('saveExchangeRate', createQuote('USD', '1.25', '2027-03-12'));
  await household.owner.call('refreshExchangeRates');
  assert.deepEqual(await listRates(), [
    'EUR_USD_2027-03-12 1.25 manual',
    'USD_EUR_2027-03-15 0.9 manual',
  ]);
});

test('the daily job updates only workspaces that have the feed on', async () => {
  const otherHousehold = await createTestHousehold(backend);
  await otherHousehold.owner.call('refreshExchangeRates');
  await otherHousehold.owner.call('disableRateFeed');
  await otherHousehold.addAccount(otherHousehold.owner, { currency: 'USD' });
  await household.owner.call('refreshExchangeRates');

  feedRates = [createQuote('USD', '1.12', '2027-03-16')];
  backend.setTime('2027-03-16T16:30:00Z');
  await backend.runDailyJobs();
  assert.deepEqual(await listRates(), [
    'EUR_USD_2027-03-15 1.1 fetched',
    'EUR_USD_2027-03-16 1.12 fetched',
  ]);
  assert.deepEqual(await listRates(otherHousehold), []);
});

test('a failing or unconfigured feed is reported, and stays off', async () => {
  const { owner, workspaceId } = household;
  backend.services.rateFeed.fetchRates = () => Promise.reject(new Error('HTTP 503'));
  assert.deepEqual(await owner.call('getRateFeedStatus'), { isConfigured: true });
  await assertRejectsWithReason(owner.call('refreshExchangeRates'), 'rates.feedUnavailable');

  backend.services.rateFeed = null;
  assert.deepEqual(await owner.call('getRateFeedStatus'), { isConfigured: false });
  await assertRejectsWithReason(owner.call('refreshExchangeRates'), 'rates.feedNotConfigured');
  assert.equal((await backend.getDocument(getWorkspacePath(workspaceId))).isRateFeedEnabled, false);
});
