import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { textLimits } from '@/api/text-limits';
import { useIdentity } from '@/auth/session-context';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { SearchBox } from '@/components/form/text-box';
import { MenuRow } from '@/components/rows';
import { EmptyState } from '@/components/screen/empty-state';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';

import { GroupedResults } from './grouped-results';
import { useRecentSearches } from './recent-searches';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useIdentity();
  const { addQuery } = useRecentSearches();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <StackScreen
      title={t('search.title')}
      subtitle={workspace.name}
      toolbar={
        <SearchBox
          label={t('search.placeholder')}
          value={text}
          maxLength={textLimits.Title.maxLength}
          autoFocus
          clearButtonMode="while-editing"
          onChangeText={setText}
          onSubmitEditing={() => query && addQuery(query)}
        />
      }
    >
      <ScrollContent>
        {query ? (
          <GroupedResults query={query} onOpen={() => addQuery(query)} />
        ) : (
          <RecentSearches onSelect={setText} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { queries, clearQueries } = useRecentSearches();
  if (queries.length === 0)
    return <EmptyState icon="search" title={t('search.startTitle')} hint={t('search.startHint')} />;
  return (
    <>
      <SectionHeader title={t('search.recent')} />
      <RowGroup>
        {queries.map((query) => (
          <MenuRow
            key={query}
            icon="time-outline"
            tone="neutral"
            label={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowGroup>
      <Button variant="text" isCompact label={t('search.clearRecent')} onPress={clearQueries} />
    </>
  );
}
