import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAuth } from '@/auth/auth-context';
import { MAXIMUM_UNLOCK_FAILURE_COUNT } from '@/auth/auth-state';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { EmptyState } from '@/components/screen/empty-state';
import { Screen } from '@/components/screen/screen';
import { ScrollContent } from '@/components/screen/scroll-content';
import { spacing } from '@/theme/tokens';

/** Android's back button would otherwise navigate the screens beneath the lock. */
function exitOnBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') return;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function LockScreen({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unlockApp = useAuth((state) => state.unlockApp);
  const signOut = useAuth((state) => state.signOut);
  const remainingCount = useAuth((state) => state.remainingUnlockCount);
  const hasPrompted = useRef(false);
  useEffect(() => exitOnBackButton(), []);
  // Only once: on iOS the prompt itself makes the app inactive, and cancelling it must end it.
  useEffect(() => {
    if (!isActive || hasPrompted.current) return;
    hasPrompted.current = true;
    Keyboard.dismiss();
    void unlockApp();
  }, [isActive, unlockApp]);

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="finger-print"
          title={t('account.lock.lockedTitle')}
          hint={t('account.lock.lockedHint')}
        />
      </ScrollContent>
      <Column gap="sm" style={[styles.actions, { marginBottom: insets.bottom }]}>
        {remainingCount < MAXIMUM_UNLOCK_FAILURE_COUNT && (
          <Notice
            icon="alert-circle"
            tone="error"
            message={t('account.lock.failed', { count: remainingCount })}
          />
        )}
        <Button label={t('account.lock.unlock')} onPress={() => void unlockApp()} />
        <Button
          variant="secondary"
          label={t('account.lock.usePassword')}
          onPress={() => void signOut()}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { padding: spacing.xl },
});
