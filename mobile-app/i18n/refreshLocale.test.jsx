import { getLocales } from 'expo-localization';

import { updateSettings } from '../context/settingsStore';
import { getLocale, i18n, refreshLocale } from './index';

test('follows a new device language unless the language setting is set', () => {
  getLocales.mockReturnValue([{ languageCode: 'fr', languageTag: 'fr-CA' }]);
  refreshLocale();
  expect([i18n.language, getLocale()]).toEqual(['fr', 'fr-CA']);

  updateSettings({ language: 'es' });
  getLocales.mockReturnValue([{ languageCode: 'el', languageTag: 'el-GR' }]);
  refreshLocale();
  expect([i18n.language, getLocale()]).toEqual(['es', 'es']);
});
