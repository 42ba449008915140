import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { EmptyState } from '@/components/screen/empty-state';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { StatusChip } from '@/components/status-chip';
import { useOutboxSelector } from '@/outbox/outbox-context';
import type { OutboxEntry } from '@/outbox/outbox-entry';
import { spacing } from '@/theme/tokens';
import { formatPastTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { OUTBOX_HANDLERS } from './outbox-handlers';
import { RefusalActions } from './refusal-actions';

/** Refused changes first, then the queued ones in the order in which they will be sent. */
export function PendingChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const entries = useOutboxSelector((all) => [
    ...all.filter((entry) => entry.refusal),
    ...all.filter((entry) => !entry.refusal),
  ]);
  return (
    <StackScreen
      title={t('outbox.title')}
      subtitle={entries.length > 0 ? t('outbox.count', { count: entries.length }) : undefined}
    >
      {entries.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="cloud-done-outline"
            title={t('outbox.empty.title')}
            hint={t('outbox.empty.hint')}
          />
        </ScrollContent>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.clientId}
          renderItem={({ item }) => <PendingChangeRow key={item.clientId} entry={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
    </StackScreen>
  );
}

function PendingChangeRow({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const handler = OUTBOX_HANDLERS.find(({ kind }) => kind === entry.kind);
  if (!handler) return null;
  const { icon, title, subtitle } = handler.describe(entry);
  return (
    <Card style={styles.card}>
      <Row gap="md" accessible>
        <IconCircle name={icon} tone={entry.refusal ? 'error' : 'neutral'} />
        <Column fill>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" tone="neutral" numberOfLines={2}>
            {joinParts(subtitle, formatPastTime(entry.createdAt, now))}
          </AppText>
        </Column>
        {!entry.refusal && (
          <StatusChip icon="time-outline" tone="neutral" label={t('outbox.queued')} />
        )}
      </Row>
      {entry.refusal && <RefusalActions entry={entry} refusal={entry.refusal} handler={handler} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  card: { gap: spacing.sm, marginBottom: spacing.sm },
});
