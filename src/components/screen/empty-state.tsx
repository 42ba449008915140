import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Button } from '../button';
import { IconCircle, type IconName } from '../icon';

export type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  hint,
  action,
}: EmptyStateProps): ReactElement {
  const { container } = useToneColors(tone);
  return (
    <View style={styles.container}>
      <View style={[styles.ring, { borderColor: container }]}>
        <IconCircle name={icon} tone={tone} size={84} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="neutral" style={styles.text}>
        {hint}
      </AppText>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  ring: {
    borderWidth: 1,
    borderRadius: cornerRadius.full,
    padding: spacing.lg,
    marginBottom: spacing.sm,
  },
  text: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
