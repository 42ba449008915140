import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '@/auth/auth-context';
import { AppMark } from '@/components/app-mark';
import { Screen } from '@/components/screen/screen';
import { useServices } from '@/services/services';

import { LockOfferSheet } from './lock-offer-sheet';
import { LockScreen } from './lock-screen';
import { useBackgroundLock } from './use-background-lock';

/**
 * Covers `children` while the app is locked, and while the app switcher can show them.
 * They stay mounted, so that a form or a picked photo survives the lock.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const isLockEnabled = useAuth((state) => state.isLockEnabled);
  const isLocked = useAuth((state) => state.isLocked);
  const isActive = useBackgroundLock();
  const { protectScreenContent } = useServices();
  useEffect(
    () => (isLockEnabled ? protectScreenContent() : undefined),
    [isLockEnabled, protectScreenContent],
  );
  const isCovered = isLocked || (isLockEnabled && !isActive);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
        <LockOfferSheet />
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? (
            <LockScreen isActive={isActive} />
          ) : (
            <Screen>
              <View style={styles.cover}>
                <AppMark size={96} />
              </View>
            </Screen>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
