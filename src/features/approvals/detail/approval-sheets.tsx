import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalDetail, Decision } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { AppText } from '@/components/app-text';
import { FeaturedCard } from '@/components/card';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { TextEntrySheet } from '@/components/sheet/text-entry-sheet';
import { showToast } from '@/components/toast';
import { playLightHaptic } from '@/utils/haptics';
import { formatMoney } from '@/utils/money';
import { joinParts } from '@/utils/text';

import {
  type TransferKind,
  useCommentOnApproval,
  useDecideApproval,
  useWithdrawApproval,
} from '../mutations';
import { formatApprovalNumber, summarizeApproval } from '../presentation';
import { TransferSheet } from './transfer-sheet';

export type ApprovalSheetName = Decision | TransferKind | 'comment' | 'withdraw';

type SheetProps = {
  approval: ApprovalDetail;
  /** The approval no longer waits for the user. */
  onHandled: () => void;
  onClose: () => void;
};

export function ApprovalSheets({
  name,
  approval: latestApproval,
  ...callbacks
}: SheetProps & { name: ApprovalSheetName }): ReactElement {
  // The user confirms the version that they saw; a change that arrives meanwhile is a conflict.
  const [approval] = useState(latestApproval);
  if (name === 'escalate' || name === 'reassign')
    return <TransferSheet approval={approval} kind={name} {...callbacks} />;
  if (name === 'comment') return <CommentSheet approval={approval} {...callbacks} />;
  if (name === 'withdraw') return <WithdrawalSheet approval={approval} {...callbacks} />;
  return <DecisionSheet approval={approval} action={name} {...callbacks} />;
}

function DecisionSheet({
  approval,
  action,
  onHandled,
  onClose,
}: SheetProps & { action: Decision }): ReactElement {
  const { t } = useTranslation();
  const mutation = useDecideApproval(approval);
  const number = formatApprovalNumber(approval);
  const nextStep = approval.steps.find((step) => step.stepNumber === approval.stepNumber + 1);

  function reportSuccess(): void {
    playLightHaptic();
    showToast({ message: t(`approvals.decision.${action}.done`, { number }) });
    onHandled();
  }

  return (
    <TextEntrySheet
      title={t(`approvals.decision.${action}.title`)}
      subtitle={joinParts(number, t('approvals.from', { name: approval.requesterName }))}
      label={t('approvals.decision.comment')}
      placeholder={t('approvals.decision.commentPlaceholder', { name: approval.requesterName })}
      limits={action === 'approved' ? textLimits.LongText : textLimits.Reason}
      submitLabel={t(`approvals.decision.${action}.confirm`)}
      submitVariant={action === 'rejected' ? 'destructive' : 'primary'}
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={(comment) => mutation.mutate({ action, comment }, { onSuccess: reportSuccess })}
      onClose={onClose}
    >
      <FeaturedCard>
        <AppText variant="title">{approval.subject}</AppText>
        {approval.amount && <AppText variant="amount">{formatMoney(approval.amount)}</AppText>}
        {action === 'approved' && nextStep && (
          <AppText variant="secondary" tone="neutral">
            {t('approvals.decision.passesTo', { name: nextStep.approverName })}
          </AppText>
        )}
      </FeaturedCard>
    </TextEntrySheet>
  );
}

function CommentSheet({ approval, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useCommentOnApproval(approval);
  return (
    <TextEntrySheet
      title={t('approvals.comment.confirm')}
      subtitle={summarizeApproval(approval)}
      label={t('approvals.decision.comment')}
      limits={textLimits.Comment}
      submitLabel={t('approvals.comment.confirm')}
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={(comment) => mutation.mutate(comment, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function WithdrawalSheet({ approval, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useWithdrawApproval(approval);

  function reportSuccess(): void {
    showToast({
      message: t('approvals.withdrawal.done', { number: formatApprovalNumber(approval) }),
    });
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('approvals.withdrawal.title')}
      subtitle={summarizeApproval(approval)}
      message={t('approvals.withdrawal.message')}
      confirmLabel={t('approvals.withdrawal.confirm')}
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: reportSuccess })}
      onClose={onClose}
    />
  );
}
