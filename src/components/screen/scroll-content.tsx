import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { usePullToRefresh } from './use-pull-to-refresh';

/** The scrolling body of a screen, with the gutter and the gap between cards. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>): ReactElement {
  const refreshProps = usePullToRefresh(async () => onRefresh?.());
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
