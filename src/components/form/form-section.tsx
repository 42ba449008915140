import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Column, Row } from '../layout';
import { StatusChip } from '../status-chip';

export function FormSection({
  number,
  title,
  children,
}: PropsWithChildren<{ number: number; title: string }>): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <StatusChip label={String(number)} tone="primary" />
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm },
  title: { flex: 1 },
});
