import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConversationDetail, ConversationMember } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { QueryContent } from '@/components/screen/query-content';
import { ScreenFooter, StackScreen } from '@/components/screen/stack-screen';
import { useDisplayName } from '@/features/directory/use-display-name';
import { openRecord } from '@/features/navigation/open-record';
import { spacing } from '@/theme/tokens';

import { useOnlineUserIds } from '../presence';
import { PresenceAvatar } from '../presence-avatar';
import { describeMembers, formatConversationName } from '../presentation';
import { useConversation } from '../queries';
import { AddMembersSheet, LeaveChannelSheet } from './member-sheets';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  const onlineUserIds = useOnlineUserIds();
  return (
    <StackScreen
      title={query.data ? formatConversationName(query.data) : t('chat.members.title')}
      subtitle={query.data && describeMembers(query.data, onlineUserIds)}
    >
      <QueryContent query={query}>
        {(conversation) => (
          <>
            <FlashList
              data={conversation.members}
              renderItem={({ item }) => <MemberRow member={item} />}
              keyExtractor={(member) => member.id}
              contentContainerStyle={styles.content}
              maintainVisibleContentPosition={{ disabled: true }}
            />
            {conversation.kind === 'channel' && <ChannelActions channel={conversation} />}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

function MemberRow({ member: { id, name, title } }: { member: ConversationMember }): ReactElement {
  const getDisplayName = useDisplayName();
  return (
    <TouchableCard onPress={() => openRecord({ type: 'user', id })} style={styles.member}>
      <PresenceAvatar userId={id} name={name} />
      <Column fill>
        <AppText variant="rowTitle" numberOfLines={1}>
          {getDisplayName(id, name)}
        </AppText>
        {title ? (
          <AppText variant="secondary" tone="neutral" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </Column>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </TouchableCard>
  );
}

function ChannelActions({ channel }: { channel: ConversationDetail }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'add' | 'leave'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <ScreenFooter>
      <Row>
        <Button
          fill
          variant="destructive"
          label={t('chat.members.leave')}
          onPress={() => setOpenSheet('leave')}
        />
        <Button fill icon="add" label={t('chat.members.add')} onPress={() => setOpenSheet('add')} />
      </Row>
      {openSheet === 'add' && <AddMembersSheet channel={channel} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveChannelSheet channel={channel} onClose={closeSheet} />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
});
