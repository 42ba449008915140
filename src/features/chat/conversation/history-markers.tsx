import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import type { QueryStatus } from '@/components/screen/query-content';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { formatDay } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

export function DaySeparator({ instant }: { instant: string }): ReactElement {
  return (
    <AppText role="heading" variant="caption" tone="neutral" style={styles.day}>
      {formatDay(instant, useNow())}
    </AppText>
  );
}

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  const lineStyle = [styles.line, { backgroundColor: useColors().primaryOutline }];
  return (
    <Row style={styles.unread}>
      <View style={lineStyle} />
      <AppText role="heading" variant="captionStrong" tone="primary">
        {t('chat.history.unreadMarker')}
      </AppText>
      <View style={lineStyle} />
    </Row>
  );
}

/** Stands for the messages beyond those loaded: on their way, unavailable offline, or failed. */
export function HistoryEdge({ status }: { status: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.edge}>
      {status.isPaused && (
        <AppText variant="caption" tone="neutral">
          {t('chat.history.offline')}
        </AppText>
      )}
      {!status.isPaused && status.error && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => void status.refetch()}
        />
      )}
      {!status.isPaused && !status.error && (
        <ActivityIndicator
          aria-label={t('chat.history.loadingMore')}
          color={colors.onSurfaceVariant}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { textAlign: 'center', paddingTop: spacing.lg },
  unread: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  line: { flex: 1, height: 1 },
  edge: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
