import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useAuth } from '@/auth/auth-context';
import { ToastHost } from '@/components/toast';
import { AppThemeProvider } from '@/theme/app-theme-provider';
import { useAreFontsSettled } from '@/theme/fonts';
import { useIsThemePreferenceLoaded } from '@/theme/theme-preference';

import { useCapturePendingLink } from './pending-link';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const phase = useAuth((state) => state.phase);
  const areFontsSettled = useAreFontsSettled();
  const isThemeLoaded = useIsThemePreferenceLoaded();
  const isReady = areFontsSettled && isThemeLoaded && phase !== 'restoring';
  useCapturePendingLink(phase);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppThemeProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={phase === 'signedIn'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'mobileAccessDisabled'}>
          <Stack.Screen name="mobile-access-disabled" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </AppThemeProvider>
  );
}
