import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Attachment, Member, RequestDetail, RequestTransition } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SubmitError } from '@/components/form/submit-error';
import { Sheet } from '@/components/sheet/sheet';
import { TextEntrySheet } from '@/components/sheet/text-entry-sheet';
import { showToast } from '@/components/toast';
import { AttachmentsField } from '@/features/attachments/attachments-field';
import { PersonPicker } from '@/features/directory/person-picker';

import { useAssignRequest, useCommentOnRequest, useTransitionRequest } from '../mutations';
import { isWaitingForUser, summarizeRequest } from '../presentation';

type ConfirmedTransition = Exclude<RequestTransition, 'take' | 'resume' | 'start_review'>;
export type RequestSheetName = ConfirmedTransition | 'assign' | 'comment';

const TRANSITIONS_WITH_REASON: RequestTransition[] = ['reject', 'wait_for_requester', 'reopen'];

type SheetProps = { request: RequestDetail; onClose: () => void };

export function RequestSheets({
  name,
  ...props
}: SheetProps & { name: RequestSheetName }): ReactElement {
  if (name === 'assign') return <AssignmentSheet {...props} />;
  if (name === 'comment') return <CommentSheet {...props} />;
  return <TransitionSheet action={name} {...props} />;
}

function TransitionSheet({
  request,
  action,
  onClose,
}: SheetProps & { action: ConfirmedTransition }): ReactElement {
  const { t } = useTranslation();
  const mutation = useTransitionRequest(request);
  return (
    <TextEntrySheet
      title={t(`requests.actions.${action}`)}
      subtitle={summarizeRequest(request)}
      label={t(`requests.sheets.${action}.label`)}
      limits={TRANSITIONS_WITH_REASON.includes(action) ? textLimits.Reason : textLimits.LongText}
      submitLabel={t(`requests.sheets.${action}.confirm`)}
      submitVariant={action === 'reject' || action === 'cancel' ? 'destructive' : 'primary'}
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={(comment) => mutation.mutate({ action, comment }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <AppText tone="neutral">
        {t(`requests.sheets.${action}.message`, { name: request.requesterName })}
      </AppText>
    </TextEntrySheet>
  );
}

function AssignmentSheet({ request, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useAssignRequest(request);
  const [assignee, setAssignee] = useState<Member>();

  function assignRequest({ id, name }: Member): void {
    const onSuccess = (): void => {
      showToast({ message: t('requests.assignment.done', { name }) });
      onClose();
    };
    mutation.mutate(id, { onSuccess });
  }

  const footer = (
    <>
      <SubmitError error={mutation.error} />
      <Button
        label={
          assignee
            ? t('requests.assignment.confirm', { name: assignee.name })
            : t('requests.assignment.choose')
        }
        disabled={!assignee}
        isLoading={mutation.isPending}
        onPress={() => assignee && assignRequest(assignee)}
      />
    </>
  );
  return (
    <Sheet
      title={t('requests.actions.assign')}
      subtitle={summarizeRequest(request)}
      footer={footer}
      onClose={onClose}
    >
      <PersonPicker
        searchLabel={t('requests.assignment.search')}
        selectedIds={assignee ? [assignee.id] : []}
        isEligible={(member) => member.id !== request.assigneeId}
        onSelect={setAssignee}
      />
    </Sheet>
  );
}

function CommentSheet({ request, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const mutation = useCommentOnRequest(request);
  const form = useForm<{ attachments: Attachment[] }>({ defaultValues: { attachments: [] } });
  const isReply = isWaitingForUser(request, userId);

  function postComment(comment: string): void {
    void form.handleSubmit(({ attachments }) => {
      const attachmentIds = attachments.map(({ id }) => id);
      mutation.mutate({ comment, attachmentIds }, { onSuccess: onClose });
    })();
  }

  return (
    <TextEntrySheet
      title={t(isReply ? 'requests.actions.reply' : 'requests.comment.title')}
      subtitle={summarizeRequest(request)}
      label={t('requests.actions.comment')}
      limits={textLimits.Comment}
      submitLabel={t(isReply ? 'requests.comment.confirmReply' : 'requests.comment.confirm')}
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={postComment}
      onClose={onClose}
    >
      <AttachmentsField control={form.control} name="attachments" />
    </TextEntrySheet>
  );
}
