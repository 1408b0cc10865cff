// Browsers implement Intl.Locale and Intl.PluralRules, so the web bundle omits the polyfills.
export {};
