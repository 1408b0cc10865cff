import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { resolveConfirmation } from '../context/confirmationStore';
import { useSettings } from '../context/settingsStore';
import { dismissToast } from '../context/toastStore';
import { initializeI18n } from '../i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageCode: 'en', languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
  ]),
  getCalendars: jest.fn(() => [{ firstWeekday: 2, timeZone: 'UTC' }]),
}));
jest.mock('../i18n/loadMessages', () => ({ loadMessages: require('./readMessages').readMessages }));

// The default of one second is too short on a loaded CI machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  initializeI18n();
  useSettings.setState(useSettings.getInitialState());
  dismissToast();
  resolveConfirmation(false);
});
