import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalDetail, Member } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { useSession } from '@/auth/session-context';
import { TextEntrySheet } from '@/components/sheet/text-entry-sheet';
import { showToast } from '@/components/toast';
import { PersonPicker } from '@/features/directory/person-picker';

import { type TransferKind, useTransferApproval } from '../mutations';
import { getHolder, summarizeApproval } from '../presentation';

type Props = {
  approval: ApprovalDetail;
  kind: TransferKind;
  onHandled: () => void;
  onClose: () => void;
};

/** Escalates or reassigns the current step to another approver, with a reason. */
export function TransferSheet({ approval, kind, onHandled, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const mutation = useTransferApproval(approval, kind);
  const [target, setTarget] = useState<Member>();
  const excludedIds =
    kind === 'escalate' ? approval.excludedEscalationIds : approval.excludedReassignmentIds;

  function reportSuccess(transferred: ApprovalDetail): void {
    const holder = getHolder(transferred);
    showToast({ message: t(`approvals.transfer.${kind}.done`, { name: holder.name }) });
    if (holder.id === userId) onClose();
    else onHandled();
  }

  return (
    <TextEntrySheet
      title={t(`approvals.actions.${kind}`)}
      subtitle={summarizeApproval(approval)}
      label={t('approvals.transfer.reason')}
      limits={textLimits.Reason}
      submitLabel={
        target
          ? t(`approvals.transfer.${kind}.confirm`, { name: target.name })
          : t('approvals.transfer.chooseTarget')
      }
      isSubmitDisabled={!target}
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={(reason) =>
        target && mutation.mutate({ targetUserId: target.id, reason }, { onSuccess: reportSuccess })
      }
      onClose={onClose}
    >
      <PersonPicker
        searchLabel={t('approvals.findApprover')}
        selectedIds={target ? [target.id] : []}
        isEligible={(member) => member.canDecideApprovals && !excludedIds.includes(member.id)}
        onSelect={setTarget}
      />
    </TextEntrySheet>
  );
}
