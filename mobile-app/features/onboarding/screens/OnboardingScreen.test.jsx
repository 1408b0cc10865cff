import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import { OnboardingScreen } from './OnboardingScreen';

const mockRun = jest.fn(async () => {});

jest.mock('expo-router', () => ({}));
jest.mock('../../../services', () => ({
  useSession: () => ({ email: 'ana@example.test', user: null }),
  useOperation: () => ({ run: mockRun, isPending: false }),
  useIsOnline: () => true,
  useSyncStatus: () => ({ isOnline: true }),
}));
jest.mock('../../sync', () => ({}));
jest.mock('../../members', () => {
  const { Text } = jest.requireActual('react-native');
  return {
    FormerHouseholdCard: () => null,
    JoinHouseholdForm: () => <Text>Join form</Text>,
  };
});

test("needs only a name, and proposes the device's currency", async () => {
  renderWithProviders(<OnboardingScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Create household' }));
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(mockRun).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ana');
  fireEvent.press(screen.getByRole('radio', { name: 'Join with a code' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Start new' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create household' }));
  await waitFor(() =>
    expect(mockRun).toHaveBeenCalledWith({
      displayName: 'Ana',
      name: 'Our home',
      baseCurrency: 'USD',
    }),
  );
});

test('shows one form at a time', () => {
  renderWithProviders(<OnboardingScreen />);
  expect(screen.queryByText('Join form')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: 'Join with a code' }));
  expect(screen.getByText('Join form')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Create household' })).toBeNull();
});
