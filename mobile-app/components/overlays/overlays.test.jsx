import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { durations } from '../../constants/theme';
import { requestConfirmation, showErrorToast, showToast } from '../../hooks';
import { renderWithProviders } from '../../testing';
import { AppText, Button, SelectField, Sheet } from '../index';

jest.mock('../../services', () => ({}));
jest.useFakeTimers();

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const runPendingTimers = () => act(async () => jest.runOnlyPendingTimers());

function DraftSheet({ isDirty }) {
  const [isOpen, setIsOpen] = useState(false);
  const [accountId, setAccountId] = useState(null);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Draft" isOpen={isOpen} isDirty={isDirty} onClose={() => setIsOpen(false)}>
        <SelectField
          label="Account"
          options={[{ value: 'cash', label: 'Cash' }]}
          value={accountId}
          onChange={setAccountId}
        />
      </Sheet>
    </>
  );
}

test('a sheet mounts its content on opening, and stays open below a nested sheet', async () => {
  renderWithProviders(<DraftSheet />);
  expect(screen.queryByText('Account')).toBeNull();

  await pressButton('Open');
  await pressButton('Account: Choose');
  await userEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  await runPendingTimers();

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByRole('button', { name: 'Account: Cash' })).toBeOnTheScreen();
});

test.each([
  ['Keep editing', true],
  ['Discard', false],
])('the system back action on a dirty sheet asks first (%s)', async (answer, staysOpen) => {
  renderWithProviders(<DraftSheet isDirty />);
  await pressButton('Open');
  await act(async () => {
    screen.getByLabelText('Draft').props.onRequestClose();
  });
  await pressButton(answer);
  await runPendingTimers();
  expect(screen.queryByText('Account') !== null).toBe(staysOpen);
});

test('a sheet waits until a closing sheet has left', async () => {
  const renderSheets = (openTitle) =>
    ['First', 'Second'].map((title) => (
      <Sheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()}>
        <AppText>{openTitle} content</AppText>
      </Sheet>
    ));
  renderWithProviders(<>{renderSheets('First')}</>);
  screen.rerender(<>{renderSheets('Second')}</>);
  expect(screen.getByText(/content/)).toHaveTextContent('First content');

  await runPendingTimers();
  expect(screen.getByText(/content/)).toHaveTextContent('Second content');
});

test('a new confirmation cancels the pending one', async () => {
  renderWithProviders(<AppText>Screen</AppText>);
  let answers;
  act(() => {
    answers = Promise.all([
      requestConfirmation({ title: 'First?' }),
      requestConfirmation({ title: 'Second?' }),
    ]);
  });
  await pressButton('Confirm');
  expect(await answers).toEqual([false, true]);
});

test('a toast runs its action and disappears', async () => {
  const onPress = jest.fn();
  renderWithProviders(<AppText>Screen</AppText>);
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('an error toast replaces a technical message with the generic one, and times out', async () => {
  renderWithProviders(<AppText>Screen</AppText>);
  act(() => showErrorToast(new TypeError('undefined is not a function')));
  expect(screen.getByTestId('toast')).toHaveTextContent(/Something went wrong/);
  await runPendingTimers();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a confirmation with waitsForDismissal resolves after its modal has unmounted', async () => {
  renderWithProviders(<AppText>Screen</AppText>);
  const onResolved = jest.fn();
  await act(async () => {
    requestConfirmation({ title: 'Resume?', waitsForDismissal: true }).then(onResolved);
  });
  await pressButton('Confirm');
  await act(async () => jest.advanceTimersByTime(durations.sheetOutMs));
  expect(screen.queryByText('Resume?')).toBeNull();
  expect(onResolved).not.toHaveBeenCalled();

  await runPendingTimers();
  expect(onResolved).toHaveBeenCalledWith(true);
});
