import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxItem, InboxItemPatch } from '@/api/schema';
import { useIdentity } from '@/auth/session-context';
import { IconButton } from '@/components/button';
import type { EmptyStateProps } from '@/components/screen/empty-state';
import { PagedList } from '@/components/screen/paged-list';
import { TabScreen } from '@/components/screen/tab-screen';
import { SectionHeader } from '@/components/section-header';
import { FutureTimeSheet } from '@/components/sheet/future-time-sheet';
import { showErrorToast } from '@/components/toast';
import { usePrefetchWaitingApprovals } from '@/features/approvals/waiting-approvals';
import { openRecord } from '@/features/navigation/open-record';
import { joinParts } from '@/utils/text';

import { buildInboxEntries, type InboxEntry } from './inbox-entries';
import { InboxRow } from './inbox-row';
import { InboxToolbar } from './inbox-toolbar';
import {
  type InboxFilter,
  useInboxCounts,
  useInboxItems,
  useMarkInboxRead,
  useUpdateInboxItem,
} from './queries';

const SNOOZE_HOUR = 9;

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useIdentity();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [itemToSnooze, setItemToSnooze] = useState<InboxItem | null>(null);
  const query = useInboxItems(filter);
  const counts = useInboxCounts();
  const { mutate: mutateItem } = useUpdateInboxItem();
  const { mutate: markAllRead } = useMarkInboxRead();
  const unreadCount = counts?.unreadCount ?? 0;
  usePrefetchWaitingApprovals();

  const updateItem = useCallback(
    ({ id }: InboxItem, patch: InboxItemPatch) =>
      mutateItem({ id, patch }, { onError: showErrorToast }),
    [mutateItem],
  );
  const openItem = useCallback(
    (item: InboxItem) => {
      openRecord({ type: item.targetType, id: item.targetId });
      if (!item.read) mutateItem({ id: item.id, patch: { read: true } });
    },
    [mutateItem],
  );
  const renderEntry = useCallback(
    (entry: InboxEntry) =>
      'isHeader' in entry ? (
        <SectionHeader title={t(`inbox.sections.${entry.id}`)} count={entry.count} />
      ) : (
        <InboxRow item={entry} onOpen={openItem} onUpdate={updateItem} onSnooze={setItemToSnooze} />
      ),
    [t, openItem, updateItem],
  );

  function getEmptyState(): EmptyStateProps {
    if (filter === 'all')
      return { icon: 'checkmark-done', title: t('inbox.empty.title'), hint: t('inbox.empty.hint') };
    if (filter === 'snoozed')
      return {
        icon: 'moon-outline',
        title: t('inbox.empty.snoozedTitle'),
        hint: t('inbox.empty.snoozedHint'),
      };
    const action = { label: t('inbox.empty.showAll'), onPress: () => setFilter('all') };
    return {
      icon: 'checkmark-done',
      title: t('inbox.empty.filteredTitle'),
      hint: t('inbox.empty.filteredHint'),
      action,
    };
  }

  return (
    <TabScreen
      title={t('common.tabs.inbox')}
      subtitle={joinParts(
        workspace.name,
        unreadCount > 0 && t('inbox.unreadCount', { count: unreadCount }),
      )}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('inbox.markAllRead')}
            onPress={() => markAllRead(undefined, { onError: showErrorToast })}
          />
        )
      }
      toolbar={<InboxToolbar counts={counts} filter={filter} onFilterChange={setFilter} />}
    >
      <PagedList
        key={filter}
        query={query}
        entries={query.data && buildInboxEntries(query.data, filter === 'all' ? counts : undefined)}
        renderEntry={renderEntry}
        getEntryType={(entry) => ('isHeader' in entry ? 'header' : 'item')}
        empty={getEmptyState()}
      />
      {itemToSnooze && (
        <FutureTimeSheet
          title={t('inbox.snoozeTitle')}
          subtitle={itemToSnooze.title}
          shortcutHour={SNOOZE_HOUR}
          onSelect={(instant) => updateItem(itemToSnooze, { snoozedUntil: instant.toISOString() })}
          onClose={() => setItemToSnooze(null)}
        />
      )}
    </TabScreen>
  );
}
