import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/filter-chips';
import { PagedList } from '@/components/screen/paged-list';
import { TabScreen } from '@/components/screen/tab-screen';
import { joinParts } from '@/utils/text';

import { renderApprovalRow } from './approval-row';
import {
  APPROVAL_QUEUES,
  type ApprovalQueue,
  useApprovalCounts,
  useApprovalQueue,
} from './queries';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<ApprovalQueue>('pending');
  const query = useApprovalQueue(queue);
  const counts = useApprovalCounts();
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
      toolbar={<FilterChips options={options} selectedValue={queue} onSelect={setQueue} />}
    >
      <PagedList
        key={queue}
        query={query}
        entries={query.data}
        renderEntry={renderApprovalRow}
        empty={{
          icon: 'shield-checkmark-outline',
          title: t(`approvals.empty.${queue}.title`),
          hint: t(`approvals.empty.${queue}.hint`),
        }}
      />
    </TabScreen>
  );
}
