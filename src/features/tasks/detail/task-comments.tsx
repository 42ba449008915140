import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Task, TaskComment } from '@/api/schema';
import { useIdentity } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { RowGroup } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { SectionHeader } from '@/components/section-header';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { useDisplayName } from '@/features/directory/use-display-name';
import { useOutboxEntries } from '@/outbox/outbox-context';
import { spacing } from '@/theme/tokens';
import { formatPastTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { useTaskComments } from '../queries';
import type { DisplayedTask } from '../task-change';
import { SyncChip } from '../task-chips';
import { taskOutboxHandler } from '../task-outbox';
import { ActivityStatus } from './activity-status';

type DisplayedComment = Omit<TaskComment, 'id'> & Pick<DisplayedTask, 'syncStatus'>;

/** Oldest first, ending with those that are still in the outbox. */
export function TaskComments({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useIdentity();
  const query = useTaskComments(task);
  const entries = useOutboxEntries(taskOutboxHandler, task.id);
  const comments: DisplayedComment[] = [...(query.data ?? [])].reverse();
  for (const { payload, clientId, createdAt, refusal } of entries) {
    if (payload.action !== 'comment' || comments.some((sent) => sent.clientId === clientId))
      continue;
    const author = { authorId: user.id, authorName: user.name };
    const syncStatus = refusal ? 'refused' : 'queued';
    comments.push({ ...author, clientId, createdAt, comment: payload.comment, syncStatus });
  }
  if (comments.length === 0 && (query.data || !query.isEnabled)) return null;

  return (
    <>
      <SectionHeader title={t('tasks.comments.title')} />
      <ActivityStatus query={query} showEarlierLabel={t('tasks.comments.showEarlier')} />
      {comments.length > 0 && (
        <RowGroup>
          {comments.map((comment) => (
            <CommentRow key={comment.clientId} {...comment} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function CommentRow({
  authorId,
  authorName,
  comment,
  createdAt,
  syncStatus,
}: DisplayedComment): ReactElement {
  const getDisplayName = useDisplayName();
  const now = useNow();
  return (
    <Row accessible gap="md" style={styles.row}>
      <PersonAvatar userId={authorId} name={authorName} size={32} />
      <Column fill>
        <Row>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.author}>
            {getDisplayName(authorId, authorName)}
          </AppText>
          {syncStatus ? (
            <SyncChip syncStatus={syncStatus} />
          ) : (
            <AppText variant="caption" tone="neutral">
              {formatPastTime(createdAt, now)}
            </AppText>
          )}
        </Row>
        <AppText selectable>{comment}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  author: { flex: 1 },
});
