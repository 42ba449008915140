import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';
import { useThemePreference } from './theme-preference';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useThemePreference((state) => state.preference);
  const systemScheme = useColorScheme();
  const theme =
    (preference === 'system' ? systemScheme : preference) === 'light' ? lightTheme : darkTheme;

  const navigationTheme = useMemo(() => {
    const { primary, background, surface, onSurface, outlineVariant } = theme.colors;
    return {
      ...(theme.dark ? DarkTheme : DefaultTheme),
      colors: {
        primary,
        background,
        card: surface,
        text: onSurface,
        border: outlineVariant,
        notification: primary,
      },
    };
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
