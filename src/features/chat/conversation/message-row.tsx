import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { AttachmentView } from '@/features/attachments/attachment-view';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';

import { useUploadProgress } from '../message-outbox';
import { DeliveryLabel, QueuedMessageStatus } from './delivery-status';
import { DaySeparator, UnreadMarker } from './history-markers';
import type { HistoryRow } from './history-rows';
import { LinkedRecordCard } from './linked-record-card';
import { MessageBubble } from './message-bubble';

const AVATAR_SIZE = 32;

type Props = {
  row: HistoryRow;
  isHighlighted: boolean;
  /** Set on the user's message when it is the newest. */
  readState?: string;
  onOpenActions: (row: HistoryRow) => void;
};

export function MessageRow({ row, isHighlighted, readState, onOpenActions }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const uploadProgress = useUploadProgress(row.file?.id);
  const { isOwn, startsGroup, body, file, entry } = row;
  const openActions = (): void => onOpenActions(row);
  const highlightColors = {
    backgroundColor: colors.warningContainer,
    borderLeftColor: colors.warning,
  };

  return (
    <View>
      {row.startsDay && <DaySeparator instant={row.createdAt} />}
      {row.isFirstUnread && <UnreadMarker />}
      <View
        role={isHighlighted ? 'group' : undefined}
        aria-label={isHighlighted ? t('chat.history.highlighted') : undefined}
        style={[
          styles.message,
          isOwn && styles.own,
          startsGroup && styles.groupStart,
          isHighlighted && [styles.highlighted, highlightColors],
        ]}
      >
        {!isOwn && (
          <View style={styles.avatar}>
            {startsGroup && (
              <PersonAvatar userId={row.authorId} name={row.authorName} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <Column gap="xs" style={[styles.content, isOwn && styles.ownContent]}>
          {startsGroup && <AuthorLine row={row} />}
          {file && (
            <View style={styles.card}>
              <AttachmentView
                attachment={file}
                isOwn={isOwn}
                uploadProgress={uploadProgress}
                onLongPress={row.stored && openActions}
                longPressLabel={t('chat.actions.open')}
              />
            </View>
          )}
          {body ? (
            <MessageBubble
              body={body}
              mentions={row.mentions}
              isOwn={isOwn}
              onOpenActions={openActions}
            />
          ) : null}
          {row.linkedRecords.map((record) => (
            <LinkedRecordCard key={record.id} record={record} />
          ))}
          {entry && <QueuedMessageStatus key={entry.clientId} entry={entry} />}
          {readState && <DeliveryLabel icon="checkmark" label={readState} />}
        </Column>
      </View>
    </View>
  );
}

function AuthorLine({ row }: { row: HistoryRow }): ReactElement {
  return (
    <Row style={styles.authorLine}>
      {!row.isOwn && (
        <AppText variant="label" numberOfLines={1} style={styles.authorName}>
          {row.authorName}
        </AppText>
      )}
      <AppText variant="caption" tone="neutral" style={styles.time}>
        {formatTime(row.createdAt)}
      </AppText>
    </Row>
  );
}

const HIGHLIGHT_BAR_WIDTH = 3;

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
  },
  own: { justifyContent: 'flex-end' },
  groupStart: { marginTop: spacing.sm },
  highlighted: {
    borderLeftWidth: HIGHLIGHT_BAR_WIDTH,
    paddingLeft: spacing.lg - HIGHLIGHT_BAR_WIDTH,
    paddingVertical: spacing.sm,
  },
  avatar: { width: AVATAR_SIZE },
  content: { width: '82%', alignItems: 'flex-start' },
  ownContent: { alignItems: 'flex-end' },
  card: { alignSelf: 'stretch' },
  authorLine: { maxWidth: '100%' },
  time: { flexShrink: 0 },
  authorName: { flexShrink: 1 },
});
