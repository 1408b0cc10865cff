export const SUPPORTED_LANGUAGES = ['en', 'es', 'fr', 'el'];

/** Returns the supported language of a BCP 47 `locale`, or 'en'. */
export function getSupportedLanguage(locale) {
  const language = locale?.split(/[-_]/)[0].toLowerCase();
  return SUPPORTED_LANGUAGES.includes(language) ? language : 'en';
}
