import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/session-context';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { navigateBack } from '@/utils/navigation';

import { formatApprovalNumber } from '../presentation';
import { approvalKeys, useApproval } from '../queries';
import { findNextApproval, useWaitingApprovals } from '../waiting-approvals';
import { ApprovalFooter } from './approval-footer';
import { ApprovalMenu } from './approval-menu';
import { ApprovalOverview } from './approval-overview';
import { type ApprovalSheetName, ApprovalSheets } from './approval-sheets';
import { ClosedNotice } from './closed-notice';
import { DecisionTrail } from './decision-trail';
import { EarlierApproval } from './earlier-approval';

export function ApprovalDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The next approval opens in this same screen, and must not inherit its sheet or scroll offset.
  return <ApprovalDetail key={id} id={id} />;
}

function ApprovalDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const query = useApproval(id);
  const waitingApprovals = useWaitingApprovals();
  const [sheetName, setSheetName] = useState<ApprovalSheetName | null>(null);
  const position = waitingApprovals.findIndex((approval) => approval.id === id) + 1;
  const canDecide = query.data?.allowedActions.includes('decide');

  function openNextApproval(): void {
    const nextApproval = canDecide && findNextApproval(waitingApprovals, id);
    setSheetName(null);
    if (nextApproval) router.setParams({ id: nextApproval.id });
    else navigateBack();
  }

  return (
    <StackScreen
      title={query.data ? formatApprovalNumber(query.data) : t('approvals.fallbackTitle')}
      subtitle={
        position > 0
          ? t('approvals.position', { position, total: waitingApprovals.length })
          : undefined
      }
      actions={
        canDecide && query.data && <ApprovalMenu approval={query.data} onOpenSheet={setSheetName} />
      }
    >
      <QueryContent query={query}>
        {(approval) => (
          <>
            <ScrollContent
              onRefresh={() =>
                queryClient.refetchQueries({ queryKey: approvalKeys.all, type: 'active' })
              }
            >
              <ClosedNotice approval={approval} />
              <ApprovalOverview approval={approval} />
              <SectionHeader title={t('approvals.trail.title')} />
              <DecisionTrail approval={approval} />
              {approval.previousApprovalId && (
                <EarlierApproval id={approval.previousApprovalId} revision={approval} />
              )}
            </ScrollContent>
            <ApprovalFooter approval={approval} onOpenSheet={setSheetName} />
            {sheetName && (
              <ApprovalSheets
                name={sheetName}
                approval={approval}
                onHandled={openNextApproval}
                onClose={() => setSheetName(null)}
              />
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
