import { Platform } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const radii = { sm: 10, control: 16, card: 24, sheet: 32, pill: 9999 };

export const sizes = {
  touchTarget: 48,
  minTouchTarget: 44,
  maxContentWidth: 560,
  header: 60,
  tabBar: 60,
};

export const durations = { sheetInMs: 250, sheetOutMs: 200 };

export const skeletonPulse = { durationMs: 1200, minOpacity: 0.45 };

export const HAS_NATIVE_ANIMATION_DRIVER = Platform.OS !== 'web';

export const SYSTEM_FONT_FAMILY = Platform.select({
  ios: 'System',
  android: 'sans-serif',
  default: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export const MAX_FONT_SIZE_MULTIPLIER = 1.6;

export const typography = {
  display: { fontSize: 38, lineHeight: 46, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

const brandColors = {
  gradient: ['#7C3AED', '#4C1D95'],
  onGradient: '#FFFFFF',
  onGradientMuted: '#EDE9FE',
  gradientOverlay: 'rgba(15, 7, 26, 0.22)',
};

const lightColors = {
  ...brandColors,
  window: '#F3EFFA',
  page: '#FDFBFD',
  card: '#FFFFFF',
  input: '#F5F5F5',
  translucent: 'rgba(255, 255, 255, 0.85)',
  border: 'rgba(0, 0, 0, 0.08)',
  inputBorder: 'rgba(0, 0, 0, 0.12)',
  track: '#EBE9F0',
  backdrop: 'rgba(0, 0, 0, 0.48)',
  text: '#1E293B',
  textSecondary: '#475569',
  textMuted: '#5E728E',
  primary: '#804CF5',
  onPrimary: '#FFFFFF',
  primaryText: '#7C3AED',
  primaryTint: '#F3EEFE',
  income: '#0B805A',
  incomeTint: '#ECFBF4',
  expense: '#E01313',
  expenseTint: '#FFF4F4',
  warning: '#876E08',
  warningTint: '#FEF9E3',
  info: '#1F76B0',
  infoTint: '#EFF8FE',
};

const darkColors = {
  ...brandColors,
  window: '#08030F',
  page: '#0F071A',
  card: '#1A1A2E',
  input: '#16213E',
  translucent: 'rgba(26, 26, 46, 0.88)',
  border: 'rgba(255, 255, 255, 0.1)',
  inputBorder: 'rgba(255, 255, 255, 0.18)',
  track: '#2E2D48',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#F1F5F9',
  textSecondary: '#A1AFC4',
  textMuted: '#7D8CA0',
  primary: '#986FF7',
  onPrimary: '#0F071A',
  primaryText: '#A78BFA',
  primaryTint: '#2B2150',
  income: '#10B981',
  incomeTint: '#0C2622',
  expense: '#F05050',
  expenseTint: '#351523',
  warning: '#F1C40F',
  warningTint: '#272112',
  info: '#3498DB',
  infoTint: '#10223A',
};

function createTheme(colors, { isDark, shadowRgb }) {
  return {
    isDark,
    colors,
    spacing,
    radii,
    sizes,
    typography,
    /** Each tone's `color` has a contrast of at least 4.5 on its `tint`, the page and a card. */
    tones: {
      default: { color: colors.text, tint: colors.input },
      secondary: { color: colors.textSecondary, tint: colors.input },
      muted: { color: colors.textMuted, tint: colors.input },
      primary: { color: colors.primaryText, tint: colors.primaryTint },
      income: { color: colors.income, tint: colors.incomeTint },
      expense: { color: colors.expense, tint: colors.expenseTint },
      warning: { color: colors.warning, tint: colors.warningTint },
      info: { color: colors.info, tint: colors.infoTint },
      onGradient: { color: colors.onGradient, tint: colors.gradientOverlay },
    },
    shadows: {
      sm: `0 2px 8px rgba(${shadowRgb}, 0.05)`,
      md: `0 4px 16px rgba(${shadowRgb}, 0.1)`,
      lg: `0 8px 30px rgba(${shadowRgb}, 0.2)`,
    },
  };
}

export const lightTheme = createTheme(lightColors, { isDark: false, shadowRgb: '139, 92, 246' });
export const darkTheme = createTheme(darkColors, { isDark: true, shadowRgb: '0, 0, 0' });
