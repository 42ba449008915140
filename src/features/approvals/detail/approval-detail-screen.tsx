import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useSession } from '@/auth/session-context';
import { IconButton } from '@/components/button';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { navigateBack } from '@/utils/navigation';

import { formatApprovalNumber } from '../presentation';
import { approvalKeys, useApproval } from '../queries';
import { findNextApproval, useWaitingApprovals } from '../waiting-approvals';
import { ApprovalFooter } from './approval-footer';
import { ApprovalOverview } from './approval-overview';
import { type ApprovalSheetName, ApprovalSheets } from './approval-sheets';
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
  const isOnline = useIsOnline();
  const query = useApproval(id);
  const waitingApprovals = useWaitingApprovals();
  const [sheetName, setSheetName] = useState<ApprovalSheetName | null>(null);
  const position = waitingApprovals.findIndex((approval) => approval.id === id) + 1;
  const allowedActions = query.data?.allowedActions ?? [];

  function openNextApproval(): void {
    const nextApproval = findNextApproval(waitingApprovals, id);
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
        allowedActions.includes('decide') && (
          <IconButton
            icon="chatbubble-outline"
            label={t('approvals.actions.comment')}
            disabled={!isOnline}
            onPress={() => setSheetName('comment')}
          />
        )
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
