import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/screen/empty-state';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { SectionHeader } from '@/components/section-header';

import { type SearchGroup, useSearchResults } from './queries';
import { RECORD_TYPES_BY_GROUP, SearchResultRow } from './search-result-row';

/** Fewer than the server returns, which shows whether a group has more. */
const ROWS_PER_GROUP = 3;
const GROUPS = Object.keys(RECORD_TYPES_BY_GROUP) as SearchGroup[];

export function GroupedResults({
  query,
  onOpen,
}: {
  query: string;
  onOpen: () => void;
}): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const search = useSearchResults(query);
  const results = search.data;
  if (search.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline.title')}
        hint={t('search.offlineHint')}
      />
    );
  }
  if (!results) return <QueryPlaceholder query={search} />;

  const groups = GROUPS.filter((group) => results[group].length > 0);
  if (groups.length === 0)
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('search.emptyTitle')}
        hint={t('search.emptyHint')}
      />
    );

  function openGroup(group: SearchGroup): void {
    onOpen();
    router.push({ pathname: '/search/[group]', params: { group, query } });
  }

  return groups.map((group) => (
    <Fragment key={group}>
      <SectionHeader title={t(`search.groups.${group}`)} />
      {results[group].slice(0, ROWS_PER_GROUP).map((result) => (
        <SearchResultRow key={result.id} group={group} result={result} onOpen={onOpen} />
      ))}
      {results[group].length > ROWS_PER_GROUP && (
        <Button
          variant="text"
          isCompact
          label={t('search.seeAll')}
          aria-label={t('search.seeAllIn', { group: t(`search.groups.${group}`) })}
          onPress={() => openGroup(group)}
        />
      )}
    </Fragment>
  ));
}
