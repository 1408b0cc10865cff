export { capitalizeText } from './capitalizeText';
export { formatDate } from './formatDate';
export { getCurrencyLabel, getCurrencyName } from './getCurrencyName';
export { getErrorMessage } from './getErrorMessage';
export { getLocale, i18n, initializeI18n, refreshLocale, useLanguage, useLocale } from './instance';
