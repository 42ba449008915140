import { router } from 'expo-router';
import { t } from 'i18next';
import { type ReactElement, useMemo, useState } from 'react';

import type { ServiceRequest } from '@/api/schema';
import { Button } from '@/components/button';
import { FilterChips } from '@/components/filter-chips';
import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { joinParts } from '@/utils/text';

import { type RequestScope, useRequestCounts, useRequests } from './queries';
import { RequestRow } from './request-row';

type Entry = ServiceRequest | { id: 'open' | 'closed'; isHeader: true };

/** Adds section headers when there are closed requests, which the server lists last. */
function buildEntries(requests: ServiceRequest[]): Entry[] {
  const openRequests = requests.filter((request) => !request.closedAt);
  const closedRequests = requests.filter((request) => request.closedAt);
  if (closedRequests.length === 0) return requests;
  const closedSection: Entry[] = [{ id: 'closed', isHeader: true }, ...closedRequests];
  if (openRequests.length === 0) return closedSection;
  return [{ id: 'open', isHeader: true }, ...openRequests, ...closedSection];
}

function renderEntry(entry: Entry): ReactElement {
  if ('isHeader' in entry) return <SectionHeader title={t(`requests.sections.${entry.id}`)} />;
  return <RequestRow request={entry} />;
}

function openForm(): void {
  router.push('/requests/new');
}

export function RequestsScreen(): ReactElement {
  const [scope, setScope] = useState<RequestScope>('mine');
  const query = useRequests(scope);
  const entries = useMemo(() => query.data && buildEntries(query.data), [query.data]);
  const { openCount = 0, toHandleCount = 0, isHandler } = useRequestCounts() ?? {};
  const hasScopes = isHandler || toHandleCount > 0 || scope === 'to_handle';
  const options = [
    { value: 'mine', label: t('requests.scopes.mine'), count: openCount },
    { value: 'to_handle', label: t('requests.scopes.to_handle'), count: toHandleCount },
  ] as const;

  return (
    <StackScreen
      title={t('requests.title')}
      subtitle={joinParts(
        openCount > 0 && t('requests.openCount', { count: openCount }),
        toHandleCount > 0 && t('requests.toHandleCount', { count: toHandleCount }),
      )}
      actions={
        <Button
          isCompact
          icon="add"
          label={t('common.new')}
          aria-label={t('requests.form.title')}
          onPress={openForm}
        />
      }
      toolbar={
        hasScopes && <FilterChips options={options} selectedValue={scope} onSelect={setScope} />
      }
    >
      <PagedList
        key={scope}
        query={query}
        entries={entries}
        renderEntry={renderEntry}
        getEntryType={(entry) => ('isHeader' in entry ? 'header' : 'request')}
        empty={{
          icon: 'construct-outline',
          title: t(`requests.empty.${scope}.title`),
          hint: t(`requests.empty.${scope}.hint`),
          action:
            scope === 'mine'
              ? { label: t('requests.empty.mine.action'), onPress: openForm }
              : undefined,
        }}
      />
    </StackScreen>
  );
}
