import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export type ColorScheme = 'light' | 'dark';

const fixedColors = {
  /** For fills only: as text on white it has too little contrast. Use `accentText` there. */
  accent: '#32BCAD',
  onAccent: '#0F1419',
  star: '#F5A524',
  favourite: '#E5386D',
  backdrop: '#00000073',
  mapArea: '#32BCAD24',
  mapPosition: '#2E8BFA',
  mapPositionHalo: '#2E8BFA2E',
  ownMessage: '#08776D',
  onOwnMessage: '#FFFFFF',
  // The totals card, calls and media viewers are dark in both schemes.
  darkBackground: '#0B0F12',
  darkControl: '#34414B',
  darkOverlay: '#0F1419CC',
  onDark: '#FFFFFF',
  onDarkSecondary: '#A9B4BD',
  hangUp: '#D92D20',
  recording: '#F04438',
  // Bank apps scan dark modules on white.
  qrBackground: '#FFFFFF',
  qrForeground: '#0F1419',
  promptPay: '#113566',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F7F9FA',
  sheet: '#FFFFFF',
  totalsCard: '#0F1419',
  divider: '#EFF3F4',
  outline: '#CFD9DE',
  text: '#0F1419',
  textSecondary: '#536471',
  accentText: '#08776D',
  accentContainer: '#E8F8F6',
  success: '#067647',
  successContainer: '#ECFDF3',
  warning: '#93500B',
  warningContainer: '#FFFAEB',
  error: '#B42318',
  errorContainer: '#FEF3F2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: '#0B0F12',
  surface: '#161C21',
  sheet: '#11161A',
  totalsCard: '#1B232A',
  divider: '#222A31',
  outline: '#3A4650',
  text: '#E7E9EA',
  textSecondary: '#98A4AE',
  accentText: '#5AD6C8',
  accentContainer: '#10302D',
  success: '#6CE9A6',
  successContainer: '#0E2E1F',
  warning: '#FEC84B',
  warningContainer: '#33270C',
  error: '#FDA29B',
  errorContainer: '#3A1714',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Backgrounds of avatars and artwork, in both schemes. */
export const TINTS = {
  peach: '#FFE3D3',
  mint: '#D7F2EE',
  lavender: '#E4DFFB',
  lemon: '#FFEFC0',
  rose: '#FCDDE8',
  sky: '#DCEAFE',
};

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surface' },
  accent: { foreground: 'accentText', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { md: 12, lg: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const DISABLED_OPACITY = 0.4;

// Thai stacked marks clip below a line height of 1.5, and Thai names appear in every language.
// `display` is exempt because it shows only amounts and the app's name.
export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 39, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 23, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 23, fontWeight: '600' },
  control: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 17, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

function buildPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      background: colors.background,
      surface: colors.sheet,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.totalsCard,
      inverseOnSurface: colors.onDark,
      inversePrimary: darkColors.accentText,
    },
  };
}

function buildNavigationTheme(baseTheme: NavigationTheme, colors: Colors): NavigationTheme {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}

export const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: buildPaperTheme(MD3LightTheme, lightColors),
  dark: buildPaperTheme(MD3DarkTheme, darkColors),
};

export const NAVIGATION_THEMES: Record<ColorScheme, NavigationTheme> = {
  light: buildNavigationTheme(DefaultTheme, lightColors),
  dark: buildNavigationTheme(DarkTheme, darkColors),
};
