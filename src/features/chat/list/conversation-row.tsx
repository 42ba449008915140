import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { openRecord } from '@/features/navigation/open-record';
import { useOutboxEntries } from '@/outbox/outbox-context';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { formatAge } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { useDraft } from '../composer/drafts';
import { messageOutboxHandler } from '../message-outbox';
import { PresenceAvatar } from '../presence-avatar';
import { getFirstName, summarizeMessage } from '../presentation';

const AVATAR_SIZE = 44;
const MAXIMUM_BADGE_COUNT = 99;

const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const now = useNow();
  const { id, name, peerId, unreadCount } = conversation;
  return (
    <TouchableCard onPress={() => openRecord({ type: 'conversation', id })} style={styles.card}>
      {peerId ? (
        <PresenceAvatar userId={peerId} name={name} size={AVATAR_SIZE} />
      ) : (
        <ChannelAvatar />
      )}
      <Column fill gap="xs">
        <Row>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          <AppText variant="caption" tone={unreadCount > 0 ? 'primary' : 'neutral'}>
            {formatAge(conversation.lastActivityAt, now)}
          </AppText>
        </Row>
        <Row>
          <Preview conversation={conversation} />
          {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
        </Row>
      </Column>
    </TouchableCard>
  );
});

export function renderConversationRow(conversation: Conversation): ReactElement {
  return <ConversationRow conversation={conversation} />;
}

/** A message that failed, else the draft, else a queued message, else the last message. */
function Preview({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { id, lastMessage, peerId, unreadCount } = conversation;
  const draft = useDraft(id);
  const entries = useOutboxEntries(messageOutboxHandler, id);
  const failedEntry = entries.find((entry) => entry.refusal);
  const lastEntry = entries.at(-1);

  function renderUnsent(
    label: string,
    tone: 'error' | 'warning',
    { body, file }: typeof draft,
  ): ReactElement {
    return (
      <>
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>{' '}
        {summarizeMessage(body, file?.kind)}
      </>
    );
  }

  function renderContent(): ReactElement | string {
    if (failedEntry) return renderUnsent(t('chat.delivery.failed'), 'error', failedEntry.payload);
    if (draft.body || draft.file) return renderUnsent(t('chat.list.draft'), 'warning', draft);
    if (lastEntry) return renderUnsent(t('chat.delivery.queued'), 'warning', lastEntry.payload);
    if (!lastMessage) return t('chat.list.noMessages');
    const text = summarizeMessage(lastMessage.body, lastMessage.attachmentKind);
    if (lastMessage.authorId === peerId) return text;
    const isOwn = lastMessage.authorId === userId;
    const name = isOwn ? t('common.you') : getFirstName(lastMessage.authorName);
    return t('chat.list.preview', { name, text });
  }

  return (
    <AppText
      variant="secondary"
      tone={unreadCount > 0 ? undefined : 'neutral'}
      numberOfLines={1}
      style={styles.text}
    >
      {renderContent()}
    </AppText>
  );
}

function ChannelAvatar(): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.channelAvatar, { backgroundColor: useColors().surfaceVariant }]}
    >
      <AppText variant="headline" tone="primary" allowFontScaling={false}>
        #
      </AppText>
    </View>
  );
}

function UnreadBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('chat.unreadCount', { count })}
      style={[styles.badge, { backgroundColor: useColors().primary }]}
    >
      <AppText variant="captionStrong" color="onPrimary">
        {count > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  channelAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: cornerRadius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    minWidth: 20,
    alignItems: 'center',
    borderRadius: cornerRadius.full,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
