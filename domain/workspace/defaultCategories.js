import { CATEGORY_COLORS_BY_NAME } from './categoryStyles.js';
import { DEFAULT_CATEGORY_NAMES } from './defaultCategoryNames.js';
import { getSupportedLanguage } from './languages.js';

const DEFAULT_CATEGORIES = {
  groceries: { kind: 'expense', icon: 'shopping-cart', colorName: 'green' },
  dining: { kind: 'expense', icon: 'utensils', colorName: 'orange' },
  transport: { kind: 'expense', icon: 'bus', colorName: 'blue' },
  housing: { kind: 'expense', icon: 'house', colorName: 'violet' },
  utilities: { kind: 'expense', icon: 'zap', colorName: 'amber' },
  health: { kind: 'expense', icon: 'heart-pulse', colorName: 'red' },
  entertainment: { kind: 'expense', icon: 'clapperboard', colorName: 'fuchsia' },
  shopping: { kind: 'expense', icon: 'shopping-bag', colorName: 'pink' },
  clothing: { kind: 'expense', icon: 'shirt', colorName: 'teal' },
  education: { kind: 'expense', icon: 'graduation-cap', colorName: 'sky' },
  travel: { kind: 'expense', icon: 'plane', colorName: 'cyan' },
  gifts: { kind: 'expense', icon: 'gift', colorName: 'gold' },
  pets: { kind: 'expense', icon: 'paw-print', colorName: 'brown' },
  kids: { kind: 'expense', icon: 'baby', colorName: 'lime' },
  subscriptions: { kind: 'expense', icon: 'repeat', colorName: 'indigo' },
  personal_care: { kind: 'expense', icon: 'scissors', colorName: 'mauve' },
  insurance: { kind: 'expense', icon: 'shield', colorName: 'slate' },
  salary: { kind: 'income', icon: 'briefcase', colorName: 'green' },
  other_income: { kind: 'income', icon: 'coins', colorName: 'teal' },
};

/** Returns the categories of a new workspace, named in the language of `locale`. */
export function listDefaultCategories(locale) {
  const language = getSupportedLanguage(locale);
  return Object.entries(DEFAULT_CATEGORIES).map(([defaultKey, { kind, icon, colorName }]) => ({
    id: defaultKey,
    name: DEFAULT_CATEGORY_NAMES[defaultKey][language],
    kind,
    color: CATEGORY_COLORS_BY_NAME[colorName],
    icon,
    defaultKey,
  }));
}
