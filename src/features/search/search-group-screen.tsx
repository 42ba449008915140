import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';

import { type SearchGroup, useGroupResults } from './queries';
import { SearchResultRow } from './search-result-row';

export function SearchGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { group, query = '' } = useLocalSearchParams<{ group: SearchGroup; query?: string }>();
  const results = useGroupResults(query, group);
  return (
    <StackScreen
      title={t(`search.groups.${group}`, t('search.title'))}
      subtitle={t('search.quoted', { query })}
    >
      <PagedList
        query={results}
        entries={results.data}
        renderEntry={(result) => <SearchResultRow group={group} result={result} />}
        empty={{
          icon: 'search',
          tone: 'neutral',
          title: t('search.emptyTitle'),
          hint: t('search.emptyHint'),
        }}
      />
    </StackScreen>
  );
}
