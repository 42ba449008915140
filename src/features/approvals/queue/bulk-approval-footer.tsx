import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Approval } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ScreenFooter } from '@/components/screen/stack-screen';
import { formatMoneyCompactly } from '@/utils/money';
import { joinParts } from '@/utils/text';

import { BulkApprovalSheet } from './bulk-approval-sheet';
import { sumAmounts } from './totals';
import type { Selection } from './use-selection';

export function BulkApprovalFooter({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The user confirms the versions that they saw; a change that arrives meanwhile is a conflict.
  const [approvalsToConfirm, setApprovalsToConfirm] = useState<Approval[]>();
  const { selectedApprovals } = selection;
  const count = selectedApprovals.length;
  const totals = sumAmounts(selectedApprovals).map(formatMoneyCompactly).join(' + ');
  return (
    <ScreenFooter>
      {!isOnline && (
        <AppText variant="secondary" tone="warning">
          {t('approvals.offlineReason')}
        </AppText>
      )}
      <Button
        label={
          count > 0
            ? joinParts(t('approvals.bulk.approve', { count }), totals)
            : t('approvals.bulk.chooseFirst')
        }
        disabled={!isOnline || count === 0}
        onPress={() => setApprovalsToConfirm(selectedApprovals)}
      />
      {approvalsToConfirm && (
        <BulkApprovalSheet
          approvals={approvalsToConfirm}
          onCancel={() => setApprovalsToConfirm(undefined)}
          onDone={selection.stopSelecting}
        />
      )}
    </ScreenFooter>
  );
}
