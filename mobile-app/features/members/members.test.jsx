import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Share } from 'react-native';

import * as services from '../../services';
import { renderWithProviders } from '../../testing';
import { exportHouseholdJson } from '../exports';
import {
  DeleteAccountScreen,
  DeleteHouseholdScreen,
  FormerHouseholdCard,
  JoinHouseholdForm,
  MembersScreen,
} from '.';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ createURL: (path) => `kinpurse://${path}` }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('../../services');
jest.mock('../exports', () => ({ exportHouseholdJson: jest.fn(async () => {}) }));

const NOW = Date.parse('2027-03-15T12:00:00Z');
const ANA = { userId: 'ana', displayName: 'Ana', role: 'owner', status: 'active', joinedAt: NOW };
const BEN = { ...ANA, userId: 'ben', displayName: 'Ben', role: 'member' };
const INVITE = { code: 'ACDE2345', expiresAt: NOW + 1, usedBy: null };

const runOperation = jest.fn();

function mockSession({
  userId = 'ana',
  isOnline = true,
  user = {},
  subscription,
  ...collections
} = {}) {
  const documents = { memberships: [ANA, BEN], invites: [], ...collections };
  services.useSession.mockReturnValue({ userId, user, workspaceId: 'home' });
  services.useWorkspace.mockReturnValue({ name: 'Our home', ownerId: 'ana', plan: 'free' });
  services.useDocuments.mockImplementation((name) => documents[name]);
  services.useDocument.mockReturnValue(subscription);
  services.useIsOnline.mockReturnValue(isOnline);
  services.useSyncStatus.mockReturnValue({ isOnline, pendingCount: 0, failedCount: 0 });
  services.useOutboxEntries.mockReturnValue([]);
  services.getCorrectedTime.mockReturnValue(NOW);
  services.useOperation.mockImplementation((name) => ({
    run: (input) => runOperation(name, input),
  }));
}

const queryButton = (name) => screen.queryByRole('button', { name });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  jest.clearAllMocks();
  runOperation.mockResolvedValue(null);
  mockSession();
});

describe('MembersScreen', () => {
  test('counts an open invite toward the cap, and offers Premium', async () => {
    mockSession({ memberships: [ANA], invites: [INVITE] });
    renderWithProviders(<MembersScreen />);
    await pressButton('Invite someone');
    await pressButton('See Premium');
    expect(router.push).toHaveBeenCalledWith('/premium');
    expect(runOperation).not.toHaveBeenCalled();
  });

  test('copies and shares the open invite, and hides an expired one', async () => {
    mockSession({ invites: [INVITE, { ...INVITE, code: 'XXXX2222', expiresAt: NOW }] });
    jest.spyOn(Share, 'share').mockResolvedValue({});
    renderWithProviders(<MembersScreen />);
    expect(screen.getByTestId('invite-code')).toHaveTextContent('ACDE 2345');
    await pressButton('Copy code');
    await pressButton('Share');
    expect(setStringAsync.mock.calls).toEqual([['ACDE2345']]);
    expect(Share.share).toHaveBeenCalledWith({
      message: expect.stringContaining('kinpurse://join/ACDE2345'),
    });
  });

  test('removes a member only after confirmation', async () => {
    renderWithProviders(<MembersScreen />);
    await pressButton('Remove Ben');
    await pressButton('Cancel');
    await pressButton('Remove Ben');
    await pressButton('Remove');
    expect(runOperation.mock.calls).toEqual([['removeMember', { userId: 'ben' }]]);
  });

  test("gives a member Leave, and none of the owner's controls", async () => {
    mockSession({ userId: 'ben' });
    renderWithProviders(<MembersScreen />);
    expect(queryButton(/Invite|Remove|Transfer|Delete/)).toBeNull();
    await pressButton('Leave household');
    await pressButton('Leave');
    expect(runOperation).toHaveBeenCalledWith('leaveWorkspace', { workspaceId: 'home' });
  });

  test('disables changes while offline', () => {
    mockSession({ isOnline: false });
    renderWithProviders(<MembersScreen />);
    expect(queryButton('Invite someone')).toBeDisabled();
    expect(queryButton('Remove Ben')).toBeDisabled();
  });
});

test('JoinHouseholdForm normalizes the code, and keeps the input after a refusal', async () => {
  runOperation.mockRejectedValue({ reason: 'members.inviteExpired' });
  renderWithProviders(<JoinHouseholdForm />);
  await pressButton('Join household');
  expect(screen.getByText(/Enter the 8 letters/)).toBeVisible();

  await userEvent.paste(screen.getByLabelText('Invite code'), 'acde 2345');
  await userEvent.paste(screen.getByLabelText('Your name'), 'Ben');
  await pressButton('Join household');
  expect(runOperation.mock.calls).toEqual([
    ['joinWorkspace', { code: 'ACDE2345', displayName: 'Ben' }],
  ]);
  expect(screen.getByText(/has expired/)).toBeVisible();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('acde 2345');
});

describe('DeleteAccountScreen', () => {
  test('tells an owner to transfer or delete the household first', () => {
    renderWithProviders(<DeleteAccountScreen />);
    expect(queryButton('Transfer ownership')).toBeVisible();
    expect(queryButton('Delete Kinpurse account')).toBeNull();
  });

  test('offers the export, and signs out only after the deletion succeeds', async () => {
    mockSession({ userId: 'ben' });
    services.signOut.mockResolvedValue();
    runOperation.mockRejectedValueOnce({ reason: 'sync.unreachable' });
    renderWithProviders(<DeleteAccountScreen />);
    await pressButton('Export my data');
    expect(exportHouseholdJson).toHaveBeenCalledTimes(1);
    for (const expectedCallCount of [0, 1]) {
      await pressButton('Delete Kinpurse account');
      await pressButton('Delete for good');
      expect(services.signOut).toHaveBeenCalledTimes(expectedCallCount);
    }
  });
});

test.each([
  ['active', 1],
  ['canceled', 0],
])(
  'DeleteHouseholdScreen with a subscription that is %s shows %i warnings',
  (status, expectedCount) => {
    mockSession({ subscription: { status, periodEnd: NOW + 1 } });
    renderWithProviders(<DeleteHouseholdScreen />);
    expect(screen.queryAllByText(/does not cancel Premium/)).toHaveLength(expectedCount);
  },
);

test('FormerHouseholdCard appears only when private accounts were left behind', async () => {
  renderWithProviders(<FormerHouseholdCard />);
  expect(queryButton('Export my data')).toBeNull();
  mockSession({ user: { formerWorkspaceIds: ['old'] } });
  screen.rerender(<FormerHouseholdCard />);
  await pressButton('Erase my private accounts');
  await pressButton('Erase');
  expect(runOperation).toHaveBeenCalledWith('eraseFormerAccounts', undefined);
});
