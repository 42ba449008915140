import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationDetail } from '@/api/schema';
import { Button } from '@/components/button';
import { SubmitError } from '@/components/form/submit-error';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { Sheet } from '@/components/sheet/sheet';
import { showToast } from '@/components/toast';

import { useAddMembers, useLeaveChannel } from '../mutations';
import { formatConversationName } from '../presentation';
import { MemberPicker } from './member-picker';

type Props = { channel: ConversationDetail; onClose: () => void };

export function AddMembersSheet({ channel, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useAddMembers(channel.id);
  const [userIds, setUserIds] = useState<string[]>([]);
  const footer = (
    <>
      <SubmitError error={mutation.error} />
      <Button
        label={t('chat.members.addCount', { count: userIds.length })}
        disabled={userIds.length === 0}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(userIds, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet
      title={t('chat.members.add')}
      subtitle={t('chat.members.addHint')}
      footer={footer}
      onClose={onClose}
    >
      <MemberPicker value={userIds} excludedIds={channel.memberIds} onChange={setUserIds} />
    </Sheet>
  );
}

export function LeaveChannelSheet({ channel, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const name = formatConversationName(channel);
  const mutation = useLeaveChannel(channel.id, () => {
    showToast({ message: t('chat.members.left', { name }) });
    router.dismissTo('/chat');
  });
  return (
    <ConfirmSheet
      title={t('chat.members.leaveTitle', { name })}
      message={t('chat.members.leaveMessage')}
      confirmLabel={t('chat.members.leaveConfirm')}
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
