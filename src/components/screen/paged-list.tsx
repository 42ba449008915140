import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '@/api/pagination';
import { spacing } from '@/theme/tokens';

import { Button } from '../button';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { QueryContent } from './query-content';
import { ScrollContent } from './scroll-content';
import { Skeleton } from './skeleton';
import { usePullToRefresh } from './use-pull-to-refresh';

type Props<Entry> = {
  query: PagedQuery<unknown>;
  /** The query's items, or rows derived from them, such as items with section headers. */
  entries: Entry[] | undefined;
  renderEntry: (entry: Entry) => ReactElement;
  /** Rows of one type are recycled into each other. */
  getEntryType?: (entry: Entry) => string;
  empty: EmptyStateProps;
};

/** A virtualized list with every state of its query, pull to refresh and further pages. */
export function PagedList<Entry extends { id: string }>({
  query,
  entries,
  renderEntry,
  getEntryType,
  empty,
}: Props<Entry>): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => <View style={styles.entry}>{renderEntry(item)}</View>,
    [renderEntry],
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <QueryContent
      query={{
        data: entries,
        error: query.error,
        isPaused: query.isPaused,
        refetch: query.refetch,
      }}
    >
      {(data) =>
        data.length === 0 ? (
          <ScrollContent onRefresh={query.refetch}>
            <EmptyState {...empty} />
          </ScrollContent>
        ) : (
          <FlashList
            data={data}
            renderItem={renderItem}
            keyExtractor={(entry) => entry.id}
            getItemType={getEntryType}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            // New rows arrive at the top, where the default would scroll them out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<RefreshControl {...refreshProps} />}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            ListFooterComponent={<NextPageFooter query={query} onRetry={loadNextPage} />}
          />
        )
      }
    </QueryContent>
  );
}

function NextPageFooter({
  query,
  onRetry,
}: {
  query: PagedQuery<unknown>;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchNextPageError)
    return <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />;
  return query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  entry: { paddingBottom: spacing.sm },
});
