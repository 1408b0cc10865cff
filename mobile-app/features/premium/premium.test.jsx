import { act, screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { updateSettings } from '../../hooks';
import * as services from '../../services';
import { renderWithProviders } from '../../testing';
import { createHostedBilling, PremiumScreen } from '.';

jest.mock('expo-linking', () => ({ createURL: (path) => `kinpurse://${path}` }));
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({}) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('../../services');

const NOW = Date.parse('2027-03-15T12:00:00Z');
const SUBSCRIPTION = {
  plan: 'annual',
  status: 'active',
  periodEnd: Date.parse('2027-03-22T12:00:00Z'),
};
const CHECKOUT_URL = 'https://billing.example.test/checkout';
const OFFERS = [
  { plan: 'annual', priceMinor: 3999, currency: 'EUR', trialDayCount: 7 },
  { plan: 'weekly', priceMinor: 199, currency: 'EUR', trialDayCount: 0 },
];

async function renderScreen({
  userId = 'ana',
  isOnline = true,
  offers = OFFERS,
  subscription,
} = {}) {
  const results = {
    listBillingOffers: offers,
    createBillingUrl: { url: CHECKOUT_URL },
    restoreSubscription: null,
  };
  services.callOperation.mockImplementation(async (operation) => results[operation]);
  services.useSession.mockReturnValue({ userId });
  services.useWorkspace.mockReturnValue({ ownerId: 'ana', plan: 'free' });
  services.useDocument.mockImplementation((name) =>
    name === 'memberships' ? { displayName: 'Ana' } : subscription,
  );
  services.subscribeToDocuments.mockReturnValue(() => {});
  services.useIsOnline.mockReturnValue(isOnline);
  services.useSyncStatus.mockReturnValue({ isOnline, pendingCount: 0, failedCount: 0 });
  services.getCorrectedTime.mockReturnValue(NOW);
  renderWithProviders(<PremiumScreen />, { services: { billing: createHostedBilling() } });
  await act(async () => {});
}

const queryButton = (name) => screen.queryByRole('button', { name });

const mockRedirect = (outcome) =>
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: `kinpurse://premium?outcome=${outcome}`,
  });

beforeEach(() => {
  jest.clearAllMocks();
  services.getDocument.mockReset();
});

test('opens the checkout for the selected plan, and offers no second one until the event arrives', async () => {
  mockRedirect('success');
  await renderScreen();
  await userEvent.press(screen.getByRole('radio', { name: /Weekly/ }));
  await userEvent.press(queryButton('Get Premium'));

  expect(services.callOperation).toHaveBeenCalledWith('createBillingUrl', {
    plan: 'weekly',
    returnUrl: 'kinpurse://premium',
  });
  expect(openAuthSessionAsync.mock.lastCall[0]).toBe(CHECKOUT_URL);
  expect(screen.getByText(/as soon as the payment is confirmed/)).toBeVisible();
  expect(queryButton('Get Premium')).toBeNull();

  services.getDocument.mockReturnValue(SUBSCRIPTION);
  await act(async () =>
    services.subscribeToDocuments.mock.calls.forEach(([, listener]) => listener()),
  );
  expect(screen.queryByText(/as soon as the payment is confirmed/)).toBeNull();
});

test('reports a failed payment, and stays silent about a dismissed browser', async () => {
  await renderScreen();
  mockRedirect('failed');
  await userEvent.press(queryButton('Start free trial'));
  expect(screen.getByText(/did not go through/)).toBeVisible();

  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await userEvent.press(queryButton('Start free trial'));
  expect(screen.queryByText(/did not go through/)).toBeNull();
});

test.each([
  [{}, /Annual · Renews on March 22, 2027/, 'Manage subscription'],
  [{ status: 'past_due' }, /The last payment failed/, 'Manage subscription'],
  [{ periodEnd: NOW }, /Premium has ended/, 'Start free trial'],
])('describes the subscription %j', async (changes, expectedText, expectedButton) => {
  await renderScreen({ subscription: { ...SUBSCRIPTION, ...changes } });
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(queryButton(expectedButton)).toBeEnabled();
});

test.each([
  ['a member', { userId: 'ben' }, /owner, Ana, can change the plan/],
  ['an unconfigured server', { offers: [] }, /Purchases are unavailable/],
  ['an offline device', { isOnline: false }, /needs a connection/],
])('explains why %s has no checkout', async (_name, options, expectedText) => {
  await renderScreen(options);
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(queryButton('Start free trial')).toBeNull();
});

test('loads the offers again after an error, and shows prices while amounts are hidden', async () => {
  updateSettings({ hideAmounts: true });
  services.callOperation.mockRejectedValueOnce({ reason: 'sync.unreachable' });
  await renderScreen();
  await userEvent.press(queryButton('Try again'));
  expect(await screen.findByText('€39.99 a year')).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await renderScreen();
  await userEvent.press(queryButton('Restore purchase'));
  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});
