import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon, IconCircle } from '@/components/icon';
import { Column } from '@/components/layout';
import { openRecord } from '@/features/navigation/open-record';
import { spacing } from '@/theme/tokens';

import { summarizeMessage } from './presentation';
import { useMessage } from './queries';

/** Links a record to the message that it came from. Shows nothing outside the conversation. */
export function SourceMessageLink({ messageId }: { messageId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: message, error } = useMessage(messageId);
  if (!message || hasErrorCode(error, 'not_permitted', 'not_found')) return null;
  return (
    <TouchableCard
      onPress={() => openRecord({ type: 'message', id: messageId })}
      style={styles.card}
    >
      <IconCircle name="chatbubble-outline" size={34} />
      <Column fill>
        <AppText variant="caption" tone="neutral" numberOfLines={1}>
          {t('chat.sourceMessage', { name: message.authorName })}
        </AppText>
        <AppText numberOfLines={2}>
          {summarizeMessage(message.body, message.attachment?.kind)}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
