import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';
import { spacing, type Tone } from '@/theme/tokens';

import { AppText } from './app-text';
import { Card } from './card';
import { IconCircle, type IconName } from './icon';
import { Column, Row } from './layout';

export type TimelineEntry = {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  time?: string;
  note?: string | null;
};

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const colors = useColors();
  return (
    <Card role="list">
      {entries.map(({ key, icon, tone, title, time, note }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={key} role="listitem" accessible gap="md" style={styles.entry}>
            <View style={styles.rail}>
              <IconCircle name={icon} tone={tone} size={28} />
              {!isLast && (
                <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />
              )}
            </View>
            <Column fill style={[styles.content, !isLast && styles.spaced]}>
              <Row style={styles.heading}>
                <AppText variant="rowTitle" style={styles.title}>
                  {title}
                </AppText>
                {time ? (
                  <AppText variant="caption" tone="neutral" style={styles.time}>
                    {time}
                  </AppText>
                ) : null}
              </Row>
              {note ? (
                <AppText variant="secondary" tone="neutral">
                  {note}
                </AppText>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, minHeight: spacing.sm, marginVertical: 2, borderRadius: 1 },
  content: { paddingTop: spacing.xs, gap: 2 },
  spaced: { paddingBottom: spacing.md },
  heading: { alignItems: 'baseline' },
  title: { flex: 1 },
  time: { maxWidth: '40%', textAlign: 'right' },
});
