import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import {
  type ColorName,
  darkColors,
  fontFamilies,
  lightColors,
  type Tone,
  toneColorNames,
} from './tokens';

export type Colors = Record<ColorName, string>;
export type AppTheme = MD3Theme & { colors: Colors };

function buildTheme(base: MD3Theme, colors: Colors): AppTheme {
  const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular } });
  return { ...base, fonts, colors: { ...base.colors, ...colors } };
}

export const darkTheme = buildTheme(MD3DarkTheme, darkColors);
export const lightTheme = buildTheme(MD3LightTheme, lightColors);

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}

export function useToneColors(tone: Tone): { foreground: string; container: string } {
  const colors = useColors();
  const { foreground, container } = toneColorNames[tone];
  return { foreground: colors[foreground], container: colors[container] };
}
