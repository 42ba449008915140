import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme/tokens';

import { AppText } from './app-text';
import { Row } from './layout';

export function SectionHeader({
  title,
  count,
  tone = 'neutral',
}: {
  title: string;
  count?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <Row spread style={styles.header}>
      <AppText role="heading" variant="sectionLabel" tone={tone}>
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="sectionLabel" tone={tone}>
          {count}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingHorizontal: 2 },
});
