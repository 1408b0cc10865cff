import { CATEGORY_ICONS } from '@kinpurse/domain';
import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '../../hooks';
import { i18n } from '../../i18n';
import { renderWithProviders } from '../../testing';
import { AmountText, CATEGORY_ICON_COMPONENTS } from '../index';

jest.mock('../../services', () => ({}));

test('AmountText follows the language and hideAmounts settings', () => {
  renderWithProviders(<AmountText testID="amount" amountMinor={1234550} currency="EUR" />);
  expect(screen.getByTestId('amount')).toHaveTextContent('€12,345.50');

  act(() => updateSettings({ language: 'el' }));
  expect(screen.getByTestId('amount')).toHaveTextContent('12.345,50 €');

  act(() => updateSettings({ hideAmounts: true }));
  expect(screen.getByTestId('amount')).toHaveTextContent('••••');
});

test('every category icon name has a component', () => {
  expect(Object.keys(CATEGORY_ICON_COMPONENTS).sort()).toEqual([...CATEGORY_ICONS].sort());
});

test('a missing translation is logged as an error', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  i18n.t('common:undefinedKey');
  expect(logError).toHaveBeenCalledWith(expect.stringContaining('common:undefinedKey'));
  logError.mockRestore();
});
