import { fireEvent } from '@testing-library/react-native';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { join } from 'node:path';

import { ServicesContext } from '../../context/ServicesContext';
import { runtimeStore } from '../../services/session/stores';
import { openTestHousehold } from '../../testing/openTestHousehold';

jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-notifications', () => ({}));
jest.mock('../schedules', () => ({
  ...jest.requireActual('../schedules'),
  ScheduleEffects: () => null,
}));

const SERVICES = { socialProviders: [] };

const ServicesProvider = ({ children }) => (
  <ServicesContext value={SERVICES}>{children}</ServicesContext>
);

const setRuntimeState = (changes) => act(async () => runtimeStore.setState(changes));

async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Renders the real routes while the session is loading, then lets it finish. */
async function launchApp(initialUrl, household) {
  await openTestHousehold({
    accounts: [{ id: 'joint', name: 'Joint' }],
    transactions: [{ accountId: 'joint', categoryId: 'groceries', amountMinor: 1250 }],
    ...household,
  });
  const { replica } = runtimeStore.getState();
  runtimeStore.setState({ replica: null });
  renderRouter(join(__dirname, '../../app'), { initialUrl, wrapper: ServicesProvider });
  await setRuntimeState({ replica });
}

// renderRouter installs fake timers, under which the next test's database would never open.
afterEach(() => jest.useRealTimers());

test('Home, a tab and a drawer link render on a phone', async () => {
  await launchApp('/');
  expect(await screen.findByTestId('month-expenses')).toHaveTextContent('€12.50');

  await pressControl('tab', 'Insights');
  expect(await screen.findByLabelText('Spending by category. Groceries: €12.50')).toBeOnTheScreen();

  await pressControl('button', 'Open menu');
  await pressControl('button', 'Settings');
  expect(screen).toHavePathname('/settings');
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeOnTheScreen();
});

test('tabs render in the background, and the selected one keeps its filter', async () => {
  await launchApp('/transactions?type=income');
  await screen.findByTestId('category-chart', { includeHiddenElements: true });

  expect(screen).toHavePathname('/transactions');
  expect(screen.getByRole('button', { name: 'Type: Income' })).toBeOnTheScreen();
});

test('a deep link survives the loading session, and its form survives a failed write', async () => {
  await launchApp('/transaction/new');
  fireEvent.changeText(screen.getByLabelText('Amount'), '23.70');

  await setRuntimeState({ storageFault: 'writeFailed' });
  expect(screen.queryByLabelText('Amount')).toBeNull();

  await setRuntimeState({ storageFault: null });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('23.70');
});

test('a user without a household is redirected to onboarding', async () => {
  await launchApp('/settings', { users: [{ id: 'alex', displayName: 'Alex', workspaceId: null }] });
  expect(screen).toHavePathname('/onboarding');
});
