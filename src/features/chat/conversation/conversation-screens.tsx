import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import type { ConversationDetail } from '@/api/schema';
import { IconButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { QueryContent } from '@/components/screen/query-content';
import { ScreenFooter, StackScreen } from '@/components/screen/stack-screen';

import { Composer } from '../composer/composer';
import { useOnlineUserIds } from '../presence';
import { describeMembers, formatConversationName } from '../presentation';
import { useConversation, useMessage } from '../queries';
import { MessageHistory, type MessageHistoryHandle } from './message-history';

export function ConversationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConversationLayout key={id} id={id} />;
}

/** Opens a message's conversation at that message. */
export function LinkedMessageScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMessage(useLocalSearchParams<{ id: string }>().id);
  if (query.data) {
    const { id, conversationId, sequence } = query.data;
    return <ConversationLayout key={id} id={conversationId} linkedSequence={sequence} />;
  }
  return (
    <StackScreen title={t('common.tabs.chat')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </StackScreen>
  );
}

function ConversationLayout({
  id,
  linkedSequence,
}: {
  id: string;
  linkedSequence?: number;
}): ReactElement {
  const { t } = useTranslation();
  const query = useConversation(id);
  const onlineUserIds = useOnlineUserIds();
  const conversation = hasErrorCode(query.error, 'not_permitted', 'not_found')
    ? undefined
    : query.data;
  return (
    <StackScreen
      title={conversation ? formatConversationName(conversation) : t('common.tabs.chat')}
      subtitle={conversation && describeMembers(conversation, onlineUserIds)}
      actions={
        conversation && (
          <IconButton
            icon="people-outline"
            label={t('chat.members.title')}
            onPress={() => router.push({ pathname: '/conversations/[id]/members', params: { id } })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(detail) => <ConversationContent conversation={detail} linkedSequence={linkedSequence} />}
      </QueryContent>
    </StackScreen>
  );
}

function ConversationContent({
  conversation,
  linkedSequence,
}: {
  conversation: ConversationDetail;
  linkedSequence?: number;
}): ReactElement {
  const { t } = useTranslation();
  const history = useRef<MessageHistoryHandle>(null);
  const { name, peerId, memberIds } = conversation;
  return (
    <>
      <MessageHistory ref={history} conversation={conversation} linkedSequence={linkedSequence} />
      {peerId && !memberIds.includes(peerId) ? (
        <ScreenFooter>
          <Notice
            icon="person-remove-outline"
            tone="neutral"
            message={t('chat.composer.deactivated', { name })}
          />
        </ScreenFooter>
      ) : (
        <Composer conversation={conversation} onSend={() => history.current?.showLatest()} />
      )}
    </>
  );
}
