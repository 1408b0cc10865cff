export const CATEGORY_COLORS_BY_NAME = {
  violet: '#8B5CF6',
  indigo: '#6366F1',
  blue: '#3B82F6',
  sky: '#0EA5E9',
  cyan: '#0891B2',
  teal: '#0D9488',
  sage: '#5F8F72',
  green: '#16A34A',
  lime: '#65A30D',
  olive: '#8A8A1F',
  gold: '#BF9000',
  amber: '#D97706',
  orange: '#EA580C',
  coral: '#E8705F',
  red: '#EF4444',
  raspberry: '#D6336C',
  pink: '#EC4899',
  fuchsia: '#D946EF',
  mauve: '#AD6FA8',
  brown: '#A16B47',
  slate: '#64748B',
};

export const CATEGORY_COLORS = Object.values(CATEGORY_COLORS_BY_NAME);

/** File names in lucide-react-native/icons. */
export const CATEGORY_ICONS = [
  'shopping-cart',
  'utensils',
  'coffee',
  'bus',
  'car',
  'fuel',
  'house',
  'zap',
  'wifi',
  'smartphone',
  'wrench',
  'heart-pulse',
  'dumbbell',
  'clapperboard',
  'music',
  'shopping-bag',
  'shirt',
  'graduation-cap',
  'plane',
  'gift',
  'paw-print',
  'baby',
  'repeat',
  'scissors',
  'shield',
  'landmark',
  'briefcase',
  'piggy-bank',
  'coins',
  'tag',
];

/** Returns the first of the colours that the fewest `items` have. */
export function findLeastUsedColor(items) {
  const useCounts = CATEGORY_COLORS.map(
    (color) => items.filter((item) => item.color === color).length,
  );
  return CATEGORY_COLORS[useCounts.indexOf(Math.min(...useCounts))];
}
