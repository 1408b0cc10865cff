import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../constants/languages';

/**
 * Picks the message language, and the BCP 47 locale for amounts and dates. The locale keeps the
 * device's region when the device lists that language (es-MX writes 1,234.50 and es-ES 1234,50).
 * @param {string | null} preferredLanguage The language setting; null follows `deviceLocales`.
 * @param {{ languageCode: string, languageTag: string }[]} deviceLocales In order of preference.
 */
export function resolveLocale(preferredLanguage, deviceLocales) {
  const language =
    [preferredLanguage, ...deviceLocales.map(({ languageCode }) => languageCode)].find(
      (languageCode) => languageCode in LANGUAGE_NAMES,
    ) ?? DEFAULT_LANGUAGE;
  const deviceTag = deviceLocales.find(
    ({ languageCode }) => languageCode === language,
  )?.languageTag;
  // Extensions can select another calendar or numbering system, and POSIX suffixes make Intl throw.
  const locale = deviceTag?.match(/^[a-z]{2}-([A-Z]{2}|\d{3})\b/)?.[0] ?? language;
  return { language, locale };
}
