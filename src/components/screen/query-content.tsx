import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-message';
import { navigateBack } from '@/utils/navigation';

import { EmptyState } from './empty-state';
import { ScrollContent } from './scroll-content';
import { Skeleton } from './skeleton';

export type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused'> & {
  refetch: () => Promise<unknown>;
};

type Props<Data> = {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or the state that explains why there is none. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  const hasLostAccess = hasErrorCode(query.error, 'not_permitted', 'not_found');
  if (query.data !== undefined && !hasLostAccess) return children(query.data);
  return (
    <ScrollContent>
      <QueryPlaceholder query={query} />
    </ScrollContent>
  );
}

/** Loading, offline, not permitted, not found, or failed. */
export function QueryPlaceholder({
  query: { error, isPaused, refetch },
}: {
  query: QueryStatus;
}): ReactElement {
  const { t } = useTranslation();
  const backAction = { label: t('common.back'), onPress: navigateBack };
  if (hasErrorCode(error, 'not_permitted')) return <NotPermitted />;
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="help"
        tone="neutral"
        title={t('common.errors.notFound')}
        hint={t('common.errors.notFoundHint')}
        action={backAction}
      />
    );
  }
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline.title')}
        hint={t('common.offline.hint')}
      />
    );
  }
  if (error) {
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <EmptyState
        icon="alert"
        tone="error"
        title={t('common.errors.title')}
        hint={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  return <Skeleton />;
}

export function NotPermitted(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="warning"
      title={t('common.errors.notPermitted')}
      hint={t('common.errors.notPermittedHint')}
    />
  );
}
