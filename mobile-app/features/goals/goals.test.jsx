import { act, screen, userEvent } from '@testing-library/react-native';

import { updateSettings } from '../../hooks';
import { getDocuments, getToday } from '../../services';
import { renderWithProviders } from '../../testing';
import { openTestHousehold } from '../../testing/openTestHousehold';
import { GoalScreen } from '.';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({ router: {}, useLocalSearchParams: () => ({ id: 'trip' }) }));

const GOAL = {
  id: 'trip',
  name: 'Trip',
  icon: 'plane',
  targetAmountMinor: 100_000,
  currency: 'EUR',
};

/** `contributionRows` are rows of [userId, amountMinor]. */
async function renderGoal(contributionRows) {
  await openTestHousehold({
    isOnline: false,
    goals: [GOAL],
    goalContributions: contributionRows.map(([userId, amountMinor], index) => ({
      id: `contribution${index}`,
      goalId: GOAL.id,
      amountMinor,
      date: getToday(),
      ownerUserId: userId,
      createdBy: userId,
      createdAt: index,
    })),
  });
  renderWithProviders(<GoalScreen />);
}

async function saveAmount(actionName, amountText) {
  await userEvent.press(screen.getByRole('button', { name: actionName }));
  await userEvent.paste(screen.getByLabelText('Amount'), amountText);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('an offline contribution reaches the goal and is marked as pending', async () => {
  await renderGoal([['sam', 60_000]]);
  await saveAmount('Contribute', '400');
  expect(await screen.findByText('Reached')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a withdrawal above the saved amount is refused', async () => {
  await renderGoal([['sam', 60_000]]);
  await saveAmount('Withdraw', '600.01');
  expect(await screen.findByText('That is more than this goal holds.')).toBeOnTheScreen();
  expect(getDocuments('goalContributions')).toHaveLength(1);
});

test('a member removes only their own contribution, after confirming', async () => {
  await renderGoal([
    ['sam', 60_000],
    ['alex', 40_000],
  ]);
  await userEvent.press(screen.getByRole('button', { name: /^Remove the contribution/ }));
  expect(getDocuments('goalContributions')).toHaveLength(2);
  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(await screen.findByText('60%')).toBeOnTheScreen();
});

test("each member's net total is shown, and hiding amounts covers every figure", async () => {
  await renderGoal([
    ['sam', 60_000],
    ['alex', 30_000],
    ['alex', -5_000],
  ]);
  expect(screen.getByTestId('member-totals')).toHaveTextContent('Sam€600.00Alex€250.00');
  act(() => updateSettings({ hideAmounts: true }));
  expect(screen.queryByText(/€\d/)).toBeNull();
});
