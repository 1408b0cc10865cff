import './polyfills';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import { DEFAULT_LANGUAGE } from '../constants/languages';
import { getSettings, useSettings } from '../context/settingsStore';
import { loadMessages } from './loadMessages';
import { resolveLocale } from './resolveLocale';

export const i18n = createInstance();

const useLocaleStore = create(() => ({ language: DEFAULT_LANGUAGE, locale: DEFAULT_LANGUAGE }));

/** Returns the BCP 47 tag for amounts and dates, such as 'en-GB'. */
export const useLocale = () => useLocaleStore((state) => state.locale);
export const getLocale = () => useLocaleStore.getState().locale;

/** Returns 'en', 'es', 'fr' or 'el'. */
export const useLanguage = () => useLocaleStore((state) => state.language);

function applyLanguage(preferredLanguage) {
  const { language, locale } = resolveLocale(preferredLanguage, getLocales());
  for (const [namespace, messages] of loadMessages(language)) {
    i18n.addResourceBundle(language, namespace, messages, false, false, { skipCopy: true });
  }
  useLocaleStore.setState({ language, locale });
  i18n.changeLanguage(language);
}

/** Applies a change of the device's language, for which Android does not restart the app. */
export function refreshLocale() {
  const { language } = getSettings();
  if (resolveLocale(language, getLocales()).locale !== getLocale()) applyLanguage(language);
}

/** Starts i18next synchronously, and makes it follow the language setting. */
export function initializeI18n() {
  if (i18n.isInitialized) return;
  i18n.use(initReactI18next).init({
    resources: {},
    lng: DEFAULT_LANGUAGE,
    fallbackLng: false,
    defaultNS: 'common',
    ns: [],
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
    saveMissing: true,
    missingKeyHandler: (_languages, namespace, key) =>
      console.error(`Missing translation "${namespace}:${key}" for language "${i18n.language}".`),
  });
  applyLanguage(getSettings().language);
  useSettings.subscribe((settings, previousSettings) => {
    if (settings.language !== previousSettings.language) applyLanguage(settings.language);
  });
}
