import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToneColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone, toneColorNames } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

export function StatusChip({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  const { container } = useToneColors(tone);
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={12} color={toneColorNames[tone].foreground} />}
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: cornerRadius.full, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
