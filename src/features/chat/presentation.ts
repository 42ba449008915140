import { t } from 'i18next';

import type {
  AttachmentKind,
  Conversation,
  ConversationDetail,
  LinkedRecord,
  Message,
} from '@/api/schema';
import type { IconName } from '@/components/icon';
import { joinParts } from '@/utils/text';

export const RECORD_ICONS: Record<LinkedRecord['type'], IconName> = {
  task: 'checkbox-outline',
  request: 'construct-outline',
  approval: 'shield-checkmark-outline',
};

export function formatConversationName({ kind, name }: Conversation): string {
  return kind === 'channel' ? t('chat.channelName', { name }) : name;
}

/** "14 members · 5 online" for a channel; the other person's title and presence otherwise. */
export function describeMembers(conversation: ConversationDetail, onlineUserIds: string[]): string {
  const { members, peerId } = conversation;
  if (peerId) {
    const peer = members.find((member) => member.id === peerId);
    return joinParts(onlineUserIds.includes(peerId) && t('chat.online'), peer?.title);
  }
  const onlineIds = new Set(onlineUserIds);
  const onlineCount = members.filter((member) => onlineIds.has(member.id)).length;
  return joinParts(
    t('chat.memberCount', { count: members.length }),
    onlineCount > 0 && t('chat.onlineCount', { count: onlineCount }),
  );
}

/** A message on one line: its text, else the kind of its attachment. */
export function summarizeMessage(
  body: string | null,
  attachmentKind?: AttachmentKind | null,
): string {
  if (body) return body.replace(/\s+/g, ' ');
  return attachmentKind ? t(`chat.attachmentKinds.${attachmentKind}`) : '';
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** How many of the other members have read `message`. */
export function describeReadState({ members }: ConversationDetail, message: Message): string {
  const others = members.filter(({ id }) => id !== message.authorId);
  const count = others.filter((member) => member.lastReadSequence >= message.sequence).length;
  if (count === 0) return t('chat.delivery.sent');
  if (count < others.length) return t('chat.delivery.readBy', { count });
  return t(count === 1 ? 'chat.delivery.read' : 'chat.delivery.readByEveryone');
}
