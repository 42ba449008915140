import type { TextStyle } from 'react-native';

export const darkColors = {
  background: '#07070F',
  surface: '#11121F',
  surfaceVariant: '#1A1C2D',
  outline: '#666B85',
  outlineVariant: '#232639',
  onSurface: '#F5F7FF',
  onSurfaceVariant: '#A3A8BF',
  primary: '#00F58A',
  primaryContainer: '#0C2E26',
  primaryOutline: '#0B7A4F',
  onPrimary: '#03140C',
  error: '#FF7078',
  errorContainer: '#371A25',
  warning: '#FFB84A',
  warningContainer: '#342822',
  info: '#5CC8FF',
  infoContainer: '#16293D',
  backgroundAccent: '#06292D',
  scrim: '#000000',
};

export type ColorName = keyof typeof darkColors;

export const lightColors: Record<ColorName, string> = {
  background: '#F4F6F8',
  surface: '#FFFFFF',
  surfaceVariant: '#EAEDF2',
  outline: '#7C8298',
  outlineVariant: '#DFE3EA',
  onSurface: '#0B0D18',
  onSurfaceVariant: '#545A70',
  primary: '#00754A',
  primaryContainer: '#DCF7EA',
  primaryOutline: '#7DBFA3',
  onPrimary: '#FFFFFF',
  error: '#BE1E2D',
  errorContainer: '#FDE7E9',
  warning: '#8A5200',
  warningContainer: '#FFF1D6',
  info: '#0A62A0',
  infoContainer: '#E0F1FD',
  backgroundAccent: '#D2EFE9',
  scrim: '#000000',
};

/** Red is late or blocked, amber at risk, blue in progress, green done or the main action. */
export type Tone = 'primary' | 'error' | 'warning' | 'info' | 'neutral';

export const toneColorNames: Record<Tone, { foreground: ColorName; container: ColorName }> = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
  neutral: { foreground: 'onSurfaceVariant', container: 'surfaceVariant' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const cornerRadius = { input: 12, card: 16, sheet: 24, full: 999 } as const;
export const MINIMUM_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const textVariants = {
  amount: {
    fontFamily: fontFamilies.heavy,
    fontSize: 30,
    lineHeight: 38,
    fontVariant: ['tabular-nums'],
  },
  tabTitle: { fontFamily: fontFamilies.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: fontFamilies.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  figure: {
    fontFamily: fontFamilies.bold,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
  button: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
