import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useAuth } from '@/auth/auth-context';
import type { AuthPhase } from '@/auth/auth-state';
import { ToastHost } from '@/components/toast';
import { LockGate } from '@/features/lock/lock-gate';
import { AppThemeProvider } from '@/theme/app-theme-provider';
import { useAreFontsSettled } from '@/theme/fonts';
import { useIsThemePreferenceLoaded } from '@/theme/theme-preference';

import { useCapturePendingLink } from './pending-link';

const SIGN_IN_PHASES: AuthPhase[] = ['signedOut', 'choosingWorkspace', 'locked'];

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
      <LockGate>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={phase === 'signedIn'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={SIGN_IN_PHASES.includes(phase)}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={phase === 'signedOut'}>
            <Stack.Screen name="sso" />
          </Stack.Protected>
          <Stack.Protected guard={phase === 'mobileAccessDisabled'}>
            <Stack.Screen name="mobile-access-disabled" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </LockGate>
    </AppThemeProvider>
  );
}
