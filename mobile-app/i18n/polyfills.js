// Hermes has no Intl.PluralRules, and i18next then applies English plural forms to every language.
import 'intl-pluralrules';
