import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { Card } from '../card';
import { Column } from '../layout';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().surfaceVariant };
  return (
    <Column gap="sm" role="progressbar" accessible aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={[styles.circle, fill]} />
          <Column fill gap="sm">
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  circle: { width: 40, height: 40, borderRadius: cornerRadius.full },
  title: { width: '70%', height: 14, borderRadius: cornerRadius.full },
  subtitle: { width: '40%', height: 10, borderRadius: cornerRadius.full },
});
