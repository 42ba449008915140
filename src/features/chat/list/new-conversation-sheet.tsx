import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationDetail } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { SubmitError } from '@/components/form/submit-error';
import { MenuRow } from '@/components/rows';
import { SectionHeader } from '@/components/section-header';
import { Sheet } from '@/components/sheet/sheet';
import { PersonPicker } from '@/features/directory/person-picker';
import { openRecord } from '@/features/navigation/open-record';

import { useCreateDirectConversation } from '../mutations';

export function NewConversationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const mutation = useCreateDirectConversation();

  function openConversation({ id }: ConversationDetail): void {
    onClose();
    openRecord({ type: 'conversation', id });
  }

  function openChannelForm(): void {
    onClose();
    router.push('/conversations/new');
  }

  return (
    <Sheet
      title={t('chat.create.title')}
      footer={<SubmitError error={mutation.error} />}
      onClose={onClose}
    >
      <MenuRow
        icon="people-outline"
        label={t('chat.create.channel')}
        description={t('chat.create.channelHint')}
        onPress={openChannelForm}
      />
      <SectionHeader title={t('chat.create.directSection')} />
      <PersonPicker
        searchLabel={t('chat.create.findPerson')}
        selectedIds={mutation.isPending ? [mutation.variables] : []}
        isEligible={(member) => member.id !== userId}
        onSelect={(member) => mutation.mutate(member.id, { onSuccess: openConversation })}
      />
    </Sheet>
  );
}
