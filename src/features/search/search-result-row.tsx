import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { RecordType, SearchResult, TextSegment } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { openRecord } from '@/features/navigation/open-record';
import { RECORD_ICONS } from '@/features/navigation/record-icons';
import { useColors } from '@/theme/theme';
import { fontFamilies, spacing } from '@/theme/tokens';

import type { SearchGroup } from './queries';

export const RECORD_TYPES_BY_GROUP: Record<SearchGroup, RecordType> = {
  tasks: 'task',
  approvals: 'approval',
  requests: 'request',
  messages: 'message',
  documents: 'document',
  users: 'user',
  projects: 'project',
};

type Props = { group: SearchGroup; result: SearchResult; onOpen?: () => void };

export function SearchResultRow({ group, result, onOpen }: Props): ReactElement {
  const type = RECORD_TYPES_BY_GROUP[group];

  function openResult(): void {
    onOpen?.();
    openRecord({ type, id: result.id });
  }

  return (
    <TouchableCard onPress={openResult} style={styles.card}>
      {type === 'user' ? (
        <PersonAvatar userId={result.id} name={result.title} />
      ) : (
        <IconCircle name={RECORD_ICONS[type]} tone="neutral" size={36} />
      )}
      <Column fill>
        <Row style={styles.heading}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
            <HighlightedText segments={result.titleSegments} />
          </AppText>
          {result.label ? (
            <AppText variant="caption" tone="neutral" numberOfLines={1} style={styles.label}>
              {result.label}
            </AppText>
          ) : null}
        </Row>
        {result.excerptSegments.length > 0 && (
          <AppText variant="secondary" tone="neutral" numberOfLines={2}>
            <HighlightedText segments={result.excerptSegments} />
          </AppText>
        )}
      </Column>
    </TouchableCard>
  );
}

function HighlightedText({ segments }: { segments: TextSegment[] }): ReactElement[] {
  const colors = useColors();
  const matchStyle = [
    styles.match,
    { color: colors.primary, backgroundColor: colors.primaryContainer },
  ];
  return segments.map(({ text, isMatch }, index) => (
    <Text key={index} style={isMatch && matchStyle}>
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { alignItems: 'baseline' },
  title: { flex: 1 },
  label: { maxWidth: '40%' },
  match: { fontFamily: fontFamilies.semibold },
});
