import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToneColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone, toneColorNames } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

type Props = { icon: IconName; tone: Tone; label?: string; message: string };

/** A tinted line of status, such as the offline banner or a failed save. */
export function Notice({ icon, tone, label, message }: Props): ReactElement {
  const { container } = useToneColors(tone);
  return (
    <Row role="alert" accessible style={[styles.notice, { backgroundColor: container }]}>
      <Icon name={icon} size={18} color={toneColorNames[tone].foreground} />
      {label ? (
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      ) : null}
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: cornerRadius.input, paddingHorizontal: spacing.md, paddingVertical: 10 },
  message: { flex: 1 },
});
