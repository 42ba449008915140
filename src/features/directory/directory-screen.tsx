import { FlashList } from '@shopify/flash-list';
import Fuse from 'fuse.js';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { Member } from '@/api/schema';
import { FilterChips } from '@/components/filter-chips';
import { SearchBox } from '@/components/form/text-box';
import { EmptyState } from '@/components/screen/empty-state';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { usePullToRefresh } from '@/components/screen/use-pull-to-refresh';
import { spacing } from '@/theme/tokens';

import { PersonRow } from './person-row';
import { useDirectory } from './queries';

/** No team has an empty name. */
const ALL_TEAMS = '';
const SEARCH_OPTIONS = {
  keys: [{ name: 'name', weight: 3 }, 'title', 'team'],
  threshold: 0.25,
  ignoreDiacritics: true,
  ignoreLocation: true,
};

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDirectory();
  const [searchText, setSearchText] = useState('');
  const [team, setTeam] = useState(ALL_TEAMS);
  const deferredSearchText = useDeferredValue(searchText.trim());
  const teams = useMemo(
    () =>
      [...new Set(query.data?.flatMap((member) => member.team ?? []))].sort((a, b) =>
        a.localeCompare(b),
      ),
    [query.data],
  );
  const teamOptions = [
    { value: ALL_TEAMS, label: t('directory.allTeams') },
    ...teams.map((name) => ({ value: name, label: name })),
  ];

  return (
    <StackScreen
      title={t('directory.title')}
      subtitle={query.data && t('directory.count', { count: query.data.length })}
      toolbar={
        <>
          <SearchBox
            label={t('directory.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {teams.length > 0 && (
            <FilterChips options={teamOptions} selectedValue={team} onSelect={setTeam} />
          )}
        </>
      }
    >
      <QueryContent query={query}>
        {(members) => (
          <MemberList
            members={members}
            team={team}
            searchText={deferredSearchText}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

type MemberListProps = {
  members: Member[];
  team: string;
  searchText: string;
  onRefresh: () => Promise<unknown>;
};

function renderMember({ item }: { item: Member }): ReactElement {
  return (
    <View style={styles.entry}>
      <PersonRow member={item} />
    </View>
  );
}

function MemberList({ members, team, searchText, onRefresh }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(onRefresh);
  const searchIndex = useMemo(() => new Fuse(members, SEARCH_OPTIONS), [members]);
  const matches = useMemo(() => {
    const found = searchText ? searchIndex.search(searchText).map(({ item }) => item) : members;
    return team === ALL_TEAMS ? found : found.filter((member) => member.team === team);
  }, [members, searchIndex, searchText, team]);

  if (matches.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('directory.noResults.title')}
          hint={t('directory.noResults.hint')}
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={matches}
      renderItem={renderMember}
      keyExtractor={(member) => member.id}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  entry: { paddingBottom: spacing.sm },
});
