/** Each supported language's name in that language, by ISO 639-1 code. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français', el: 'Ελληνικά' };

export const DEFAULT_LANGUAGE = 'en';
