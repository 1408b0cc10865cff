import { DRAFT_LIFETIME_MS } from '@kinpurse/domain';
import { act, screen, userEvent } from '@testing-library/react-native';

import { updateSettings } from '../../hooks';
import { renderWithProviders } from '../../testing';
import { AiInsightsCard, AssistantBar, AssistantScreen, ShoppingSuggestions } from './index';
import { callOperation, createDraft, mockState, resetMockServices } from './testing/mockServices';

jest.mock('../../services', () => require('./testing/mockServices'));
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));

beforeEach(resetMockServices);

const getButton = (name) => screen.getAllByRole('button', { name }).at(-1);

test('a retry reuses the idempotency key, and a request that is not understood gets examples', async () => {
  callOperation
    .mockRejectedValueOnce({ reason: 'assistant.timeout' })
    .mockResolvedValueOnce({ text: 'hi', draftIds: [], report: null });
  renderWithProviders(<AssistantScreen />);

  await userEvent.type(screen.getByLabelText('Ask the assistant'), 'hi', { submitEditing: true });
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  await userEvent.press(getButton('Try again'));

  expect(await screen.findByText(/did not understand/)).toBeOnTheScreen();
  expect(screen.getByText('Which bills are due?')).toBeOnTheScreen();
  expect(callOperation.mock.calls[1]).toEqual(callOperation.mock.calls[0]);
});

test('confirming together leaves out flagged and expired drafts', async () => {
  const readyDraft = createDraft('ready');
  mockState.collections.aiDrafts = [
    readyDraft,
    createDraft('blank', { amountMinor: null }),
    createDraft('stale', {}, { createdAt: readyDraft.createdAt - DRAFT_LIFETIME_MS }),
  ];
  renderWithProviders(<AssistantScreen />);
  expect(getButton('Confirm')).toBeDisabled();

  await userEvent.press(getButton('Confirm 1 of 2'));

  expect(callOperation.mock.calls).toEqual([['confirmDrafts', { draftIds: ['ready'] }]]);
});

test("Draft review never saves a foreign amount in the account's currency", async () => {
  mockState.collections.aiDrafts = [createDraft('dollars', { currency: 'USD', amountMinor: 800 })];
  renderWithProviders(<AssistantScreen />);
  await userEvent.press(getButton('Edit'));

  await userEvent.press(getButton('Confirm'));
  expect(callOperation).not.toHaveBeenCalled();

  await userEvent.type(screen.getByLabelText('Amount'), '7.20');
  await userEvent.press(getButton('Confirm'));
  expect(callOperation).toHaveBeenCalledWith('confirmDraft', {
    draftId: 'dollars',
    payload: expect.objectContaining({ amountMinor: 720, currency: 'EUR' }),
  });
});

test('Draft review proposes an account in the stated currency', async () => {
  mockState.collections.accounts.push({ id: 'wise', name: 'Wise', type: 'bank', currency: 'USD' });
  mockState.collections.aiDrafts = [createDraft('dollars', { currency: 'USD', amountMinor: 800 })];
  renderWithProviders(<AssistantScreen />);

  await userEvent.press(getButton('Edit'));
  await userEvent.press(getButton('Confirm'));

  expect(callOperation.mock.calls).toMatchObject([
    ['confirmDraft', { payload: { accountId: 'wise', amountMinor: 800, currency: 'USD' } }],
  ]);
});

test('a suggested item can be edited before it is confirmed', async () => {
  const payload = { listId: 'weekly', name: 'Milk', qty: 1, estPrice: null };
  mockState.collections.aiDrafts = [createDraft('milk', {}, { kind: 'shopping_item', payload })];
  renderWithProviders(<ShoppingSuggestions listId="weekly" />);

  await userEvent.press(screen.getByText('Milk'));
  await userEvent.paste(screen.getByLabelText('Quantity'), '2,5');
  await userEvent.press(getButton('Confirm'));

  expect(callOperation).toHaveBeenCalledWith('confirmDraft', {
    draftId: 'milk',
    payload: { ...payload, qty: 2.5, assigneeId: null },
  });
});

test('at zero quota the bar is disabled and shows the reset date', () => {
  Object.assign(mockState.workspace, { aiQuotaUsed: 20, aiQuotaResetAt: Date.UTC(2027, 3, 1) });
  renderWithProviders(<AssistantBar />);

  expect(screen.getByText(/They reset on April 1/)).toBeOnTheScreen();
  expect(getButton('Voice entry')).toBeDisabled();
});

test("hiding amounts covers built-in insights and a model's sentences", () => {
  const fact = { name: 'Gifts', currency: 'EUR', amounts: { amount: 11_500 } };
  const facts = [
    { ...fact, kind: 'overBudget' },
    { ...fact, kind: 'topCategory', template: '{name} leads with {amount}.' },
  ];
  mockState.collections.aiInsights = [{ id: 'ana', createdAt: 0, facts }];
  renderWithProviders(<AiInsightsCard />);
  expect(screen.getAllByText(/Gifts .* €115\.00/)).toHaveLength(2);

  act(() => {
    updateSettings({ hideAmounts: true });
  });

  expect(screen.queryByText(/115/)).toBeNull();
});
