import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Approval } from '@/api/schema';
import { FilterChips } from '@/components/filter-chips';
import { Column } from '@/components/layout';
import type { EmptyStateProps } from '@/components/screen/empty-state';
import { PagedList } from '@/components/screen/paged-list';
import { TabScreen } from '@/components/screen/tab-screen';
import { joinParts } from '@/utils/text';

import { ApprovalRow } from '../approval-row';
import {
  APPROVAL_QUEUES,
  type ApprovalQueue,
  type ApprovalScope,
  useApprovalCounts,
  useApprovalQueue,
} from '../queries';
import { BulkApprovalFooter } from './bulk-approval-footer';
import { QueueBar, SelectionBar } from './queue-bar';
import { useSelection } from './use-selection';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<ApprovalQueue>('pending');
  const [scope, setScope] = useState<ApprovalScope>('mine');
  const query = useApprovalQueue(queue, scope);
  const counts = useApprovalCounts(scope);
  const selection = useSelection(query.data ?? []);
  const { selectedIds, toggleId } = selection;
  const isSelectable = scope === 'mine' && queue === 'pending';
  const countsByQueue = {
    pending: counts?.pendingCount,
    escalated: counts?.escalatedCount,
    decided: undefined,
  };
  const options = APPROVAL_QUEUES.map((value) => ({
    value,
    label: t(`approvals.queues.${value}`),
    count: countsByQueue[value],
  }));

  function renderEntry(approval: Approval): ReactElement {
    return (
      <ApprovalRow
        approval={approval}
        isSelected={selectedIds?.includes(approval.id)}
        onToggle={isSelectable ? toggleId : undefined}
      />
    );
  }

  function changeQueue(newQueue: ApprovalQueue): void {
    selection.stopSelecting();
    setQueue(newQueue);
  }

  function getEmptyState(): EmptyStateProps {
    if (scope === 'team') {
      const title = t(`approvals.empty.team.${queue}`);
      return { icon: 'people-outline', title, hint: t('approvals.empty.team.hint') };
    }
    return {
      icon: 'shield-checkmark-outline',
      title: t(`approvals.empty.${queue}.title`),
      hint: t(`approvals.empty.${queue}.hint`),
    };
  }

  return (
    <TabScreen
      title={t('common.tabs.approvals')}
      subtitle={
        counts &&
        joinParts(
          t('approvals.pendingCount', { count: counts.pendingCount }),
          counts.overdueCount > 0 && t('approvals.overdueCount', { count: counts.overdueCount }),
        )
      }
      onCreate={() => router.push('/approvals/new')}
      toolbar={
        <Column>
          <FilterChips options={options} selectedValue={queue} onSelect={changeQueue} />
          {selectedIds ? (
            <SelectionBar selection={selection} />
          ) : (
            <QueueBar
              queue={queue}
              scope={scope}
              onScopeChange={setScope}
              onSelect={isSelectable && query.data?.length ? selection.startSelecting : undefined}
            />
          )}
        </Column>
      }
    >
      <PagedList
        key={`${scope}:${queue}`}
        query={query}
        entries={query.data}
        renderEntry={renderEntry}
        empty={getEmptyState()}
      />
      {selectedIds && <BulkApprovalFooter selection={selection} />}
    </TabScreen>
  );
}
