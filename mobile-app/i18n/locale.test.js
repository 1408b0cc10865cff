import { formatDate } from './formatDate';
import { getCurrencyName } from './getCurrencyName';
import { resolveLocale } from './resolveLocale';

describe('resolveLocale', () => {
  test.each([
    [null, ['es-MX', 'en-US'], { language: 'es', locale: 'es-MX' }],
    [null, ['de-DE', 'fr-CH'], { language: 'fr', locale: 'fr-CH' }],
    [null, ['ja-JP'], { language: 'en', locale: 'en' }],
    [null, ['es-419'], { language: 'es', locale: 'es-419' }],
    [null, ['en-US-u-ca-buddhist'], { language: 'en', locale: 'en-US' }],
    ['el', ['en-GB'], { language: 'el', locale: 'el' }],
    ['en', ['el-GR', 'en-GB'], { language: 'en', locale: 'en-GB' }],
  ])('resolves the setting %s on a device with %j', (preferredLanguage, languageTags, expected) => {
    const deviceLocales = languageTags.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    }));
    expect(resolveLocale(preferredLanguage, deviceLocales)).toEqual(expected);
  });
});

test('formatDate formats a date string and a month string', () => {
  expect(formatDate('2027-03-01', { locale: 'en-US' })).toBe('Mar 1, 2027');
  expect(formatDate('2027-03', { locale: 'fr', style: 'monthYear' })).toBe('mars 2027');
});

test('getCurrencyName returns the localized name, or null for an unknown currency', () => {
  expect(getCurrencyName('CHF', 'es')).toBe('Franco suizo');
  expect(getCurrencyName('ZZZ', 'en')).toBeNull();
});
