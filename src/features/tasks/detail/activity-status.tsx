import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/api/pagination';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Skeleton } from '@/components/screen/skeleton';

type Props = { query: PagedQuery<unknown>; showEarlierLabel: string };

/** What a task's comments or history show besides their rows: loading, offline, failed or more. */
export function ActivityStatus({ query, showEarlierLabel }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (query.hasNextPage) {
    return (
      <Button
        variant="text"
        isCompact
        label={showEarlierLabel}
        isLoading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    );
  }
  if (query.data) return null;
  if (query.isPaused) {
    return (
      <Card>
        <AppText tone="neutral">{t('tasks.activityOffline')}</AppText>
      </Card>
    );
  }
  if (query.isError) {
    return (
      <Button variant="secondary" label={t('common.retry')} onPress={() => void query.refetch()} />
    );
  }
  return query.isFetching ? <Skeleton rowCount={1} /> : null;
}
