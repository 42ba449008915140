import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ConversationMember } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { cornerRadius, spacing } from '@/theme/tokens';

type Props = { members: ConversationMember[]; onSelect: (member: ConversationMember) => void };

/** One scrolling line, so that it leaves room for the history above an open keyboard. */
export function MentionSuggestions({ members, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {members.map((member) => (
        <TouchableCard
          key={member.id}
          aria-label={t('chat.composer.mention', { name: member.name })}
          onPress={() => onSelect(member)}
          style={styles.suggestion}
        >
          <PersonAvatar userId={member.id} name={member.name} size={28} />
          <AppText variant="label">{member.name}</AppText>
        </TouchableCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: cornerRadius.full,
    paddingVertical: 0,
    paddingLeft: spacing.sm,
  },
});
