import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/session-context';
import { PagedList } from '@/components/screen/paged-list';
import { TabScreen } from '@/components/screen/tab-screen';
import { joinParts } from '@/utils/text';

import { prefetchConversation, useConversationCounts, useConversations } from '../queries';
import { renderConversationRow } from './conversation-row';
import { NewConversationSheet } from './new-conversation-sheet';

const PREFETCHED_CONVERSATION_COUNT = 10;

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const query = useConversations();
  const counts = useConversationCounts();
  const [isCreating, setIsCreating] = useState(false);
  const openSheet = (): void => setIsCreating(true);

  useEffect(() => {
    for (const conversation of query.data?.slice(0, PREFETCHED_CONVERSATION_COUNT) ?? []) {
      prefetchConversation(queryClient, api, conversation);
    }
  }, [query.data, queryClient, api]);

  return (
    <TabScreen
      title={t('common.tabs.chat')}
      subtitle={
        counts &&
        joinParts(
          counts.unreadMessageCount > 0 &&
            t('chat.unreadCount', { count: counts.unreadMessageCount }),
          t('chat.conversationCount', { count: counts.conversationCount }),
        )
      }
      onCreate={openSheet}
    >
      <PagedList
        query={query}
        entries={query.data}
        renderEntry={renderConversationRow}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('chat.list.emptyTitle'),
          hint: t('chat.list.emptyHint'),
          action: { label: t('chat.list.start'), onPress: openSheet },
        }}
      />
      {isCreating && <NewConversationSheet onClose={() => setIsCreating(false)} />}
    </TabScreen>
  );
}
