import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import { RateSheet } from './RateSheet';

const RATE = { fromCurrency: 'USD', toCurrency: 'EUR', date: '2027-03-01' };
const mockRun = jest.fn();

jest.mock('../../../services', () => ({
  useIsOnline: () => true,
  useOperation: () => ({ run: mockRun, isPending: false }),
  useToday: () => '2027-03-15',
  useWorkspace: () => ({ isRateFeedEnabled: false }),
}));

function submitRate(text, initialValues = RATE) {
  renderWithProviders(<RateSheet initialValues={initialValues} />);
  fireEvent.changeText(screen.getByLabelText('Rate'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(() => mockRun.mockReset());

test('reads a decimal comma', async () => {
  submitRate('0,92');
  await screen.findByText('Rate saved');
  expect(mockRun).toHaveBeenCalledWith({ ...RATE, rate: '0.92' });
});

test.each([
  ['0', RATE],
  ['abc', RATE],
  ['1', { ...RATE, fromCurrency: 'EUR' }],
])('rejects the rate %s of %o beside its field', async (text, initialValues) => {
  submitRate(text, initialValues);
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(mockRun).not.toHaveBeenCalled();
});

test('keeps the typed rate when saving fails', async () => {
  mockRun.mockRejectedValue({ reason: 'operation.wrongDate' });
  submitRate('0.9');
  await screen.findByText(/date looks wrong/);
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('0.9');
});
