import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useOutboxSelector } from '@/outbox/outbox-context';

import { Notice } from '../notice';
import { Touchable } from '../touchable';

function useNoticeProps(): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { queuedCount, refusedCount, isRetrying } = useOutboxSelector((entries) => ({
    queuedCount: entries.filter((entry) => !entry.refusal).length,
    refusedCount: entries.filter((entry) => entry.refusal).length,
    isRetrying: entries.some((entry) => !entry.refusal && entry.attemptCount > 1),
  }));
  const refusedMessage = refusedCount > 0 && t('outbox.banner.refused', { count: refusedCount });

  if (!isOnline) {
    const queuedMessage = queuedCount > 0 && t('outbox.banner.offline', { count: queuedCount });
    const message = queuedMessage || refusedMessage || t('common.offline.banner');
    const label = t('common.offline.label');
    return { icon: 'cloud-offline-outline', tone: 'warning', label, message };
  }
  if (refusedMessage) {
    const label = t('outbox.notSaved');
    return { icon: 'alert-circle', tone: 'error', label, message: refusedMessage };
  }
  if (!isRetrying) return null;
  const message = t('outbox.banner.retrying', { count: queuedCount });
  return { icon: 'sync', tone: 'warning', label: t('outbox.banner.retryingLabel'), message };
}

/** Says when the app is offline or a change is stuck, and opens the list of pending changes. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const noticeProps = useNoticeProps();
  const hasEntries = useOutboxSelector((entries) => entries.length > 0);
  if (!noticeProps) return null;
  if (!hasEntries) return <Notice {...noticeProps} />;
  return (
    <Touchable
      aria-label={`${noticeProps.label}: ${noticeProps.message}`}
      accessibilityHint={t('outbox.banner.hint')}
      onPress={() => router.navigate('/pending-changes')}
      style={styles.target}
    >
      <Notice {...noticeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
