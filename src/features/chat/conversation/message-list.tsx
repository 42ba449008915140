import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { ConversationDetail } from '@/api/schema';
import { useIdentity } from '@/auth/session-context';
import { IconButton } from '@/components/button';
import { Column } from '@/components/layout';
import { EmptyState } from '@/components/screen/empty-state';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { useOutboxEntries } from '@/outbox/outbox-context';
import { spacing } from '@/theme/tokens';

import { messageOutboxHandler } from '../message-outbox';
import { describeReadState } from '../presentation';
import { HistoryEdge } from './history-markers';
import { buildHistoryRows, type HistoryRow } from './history-rows';
import { MessageActionSheet } from './message-action-sheet';
import { MessageRow } from './message-row';
import { useMessageWindow } from './use-message-window';
import { useReadMarker } from './use-read-marker';

/** Within this fraction of the list's height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;
/** With this many messages below the visible ones, the list offers to jump past them. */
const JUMP_BUTTON_MESSAGE_COUNT = 3;

/** Where the list opens. */
export type Anchor = { kind: 'link' | 'unread' | 'latest'; sequence: number };

export type MessageListHandle = { showLatest: () => void };

type Props = {
  ref: Ref<MessageListHandle>;
  conversation: ConversationDetail;
  anchor: Anchor;
  onAnchorChange: (anchor: Anchor) => void;
};

export function MessageList({ ref, conversation, anchor, onAnchorChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useIdentity();
  const isOnline = useIsOnline();
  const list = useRef<FlashListRef<HistoryRow>>(null);
  const [lastVisibleKey, setLastVisibleKey] = useState<string>();
  const [selectedRow, setSelectedRow] = useState<HistoryRow>();
  const entries = useOutboxEntries(messageOutboxHandler, conversation.id);
  const { messages, isLoading, hasOlder, hasNewer, status, loadOlder, loadNewer } =
    useMessageWindow(conversation, anchor.sequence);
  const rows = useMemo(() => {
    const unreadAfterSequence = anchor.kind === 'unread' ? anchor.sequence - 1 : undefined;
    return buildHistoryRows({ messages, entries, user, unreadAfterSequence });
  }, [messages, entries, user, anchor]);
  // A queued message follows every loaded one.
  const lastVisibleRow = rows.find(({ key }) => key === lastVisibleKey);
  const lastVisibleSequence =
    lastVisibleRow && (lastVisibleRow.stored ?? messages.at(-1))?.sequence;
  const unseenCount =
    conversation.lastSequence - (lastVisibleSequence ?? conversation.lastSequence);
  useReadMarker(conversation, lastVisibleSequence ?? 0);

  function showLatest(): void {
    if (hasNewer && isOnline)
      onAnchorChange({ kind: 'latest', sequence: conversation.lastSequence });
    else void list.current?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: { key: string }[] }) =>
      setLastVisibleKey((previousKey) => viewableItems.at(-1)?.key ?? previousKey),
    [],
  );

  function openActions(row: HistoryRow): void {
    Keyboard.dismiss();
    setSelectedRow(row);
  }

  if (isLoading || rows.length === 0) {
    return (
      <ScrollContent>
        {conversation.lastSequence === 0 ? (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('chat.history.emptyTitle')}
            hint={t('chat.history.emptyHint')}
          />
        ) : (
          <QueryPlaceholder query={status} />
        )}
      </ScrollContent>
    );
  }

  const anchorIndex = rows.findIndex(({ stored }) => stored?.sequence === anchor.sequence);
  return (
    <Column fill>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.file?.kind ?? 'text'}
        renderItem={({ item: row }) => (
          <MessageRow
            row={row}
            isHighlighted={anchor.kind === 'link' && row.stored?.sequence === anchor.sequence}
            readState={
              row.isOwn &&
              row.stored?.sequence === conversation.lastSequence &&
              entries.length === 0
                ? describeReadState(conversation, row.stored)
                : undefined
            }
            onOpenActions={openActions}
          />
        )}
        // The message before the anchor gives it context.
        initialScrollIndex={
          anchor.kind === 'latest' || anchorIndex < 0 ? undefined : Math.max(0, anchorIndex - 1)
        }
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={loadOlder}
        onStartReachedThreshold={2}
        onEndReached={loadNewer}
        onEndReachedThreshold={2}
        onViewableItemsChanged={handleViewableItemsChanged}
        ListHeaderComponent={hasOlder ? <HistoryEdge status={status} /> : null}
        ListFooterComponent={hasNewer ? <HistoryEdge status={status} /> : null}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {unseenCount >= JUMP_BUTTON_MESSAGE_COUNT && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            label={t('chat.history.jumpToLatest')}
            onPress={showLatest}
          />
        </View>
      )}
      {selectedRow && (
        <MessageActionSheet message={selectedRow} onClose={() => setSelectedRow(undefined)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
