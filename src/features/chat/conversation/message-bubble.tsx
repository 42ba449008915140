import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Mention } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { showErrorToast } from '@/components/toast';
import { useColors } from '@/theme/theme';
import { cornerRadius, fontFamilies, PRESSED_OPACITY, spacing } from '@/theme/tokens';

import { type BodySegment, splitBody } from './body-segments';

const LONG_PRESS_DELAY_MS = 350;

type Props = { body: string; mentions: Mention[]; isOwn: boolean; onOpenActions: () => void };

export function MessageBubble({ body, mentions, isOwn, onOpenActions }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const bubbleColors = isOwn
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    // The text is the accessible element, so that a screen reader reaches the links in it.
    <Pressable
      accessible={false}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onOpenActions}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.other,
        bubbleColors,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        accessibilityActions={[{ name: 'longpress', label: t('chat.actions.open') }]}
        onAccessibilityAction={onOpenActions}
      >
        {splitBody(body, mentions).map((segment, index) => (
          <Segment key={index} {...segment} onLongPress={onOpenActions} />
        ))}
      </AppText>
    </Pressable>
  );
}

function Segment({
  text,
  url,
  mention,
  onLongPress,
}: BodySegment & { onLongPress: () => void }): ReactElement | string {
  if (url) {
    return (
      <AppText
        role="link"
        tone="info"
        style={styles.link}
        onPress={() => openURL(url).catch(showErrorToast)}
        onLongPress={onLongPress}
      >
        {text}
      </AppText>
    );
  }
  return mention ? (
    <AppText tone="primary" style={styles.mention}>
      {text}
    </AppText>
  ) : (
    text
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: cornerRadius.card,
    paddingHorizontal: spacing.md,
    paddingVertical: 10.5,
  },
  own: { borderBottomRightRadius: spacing.xs },
  other: { borderTopLeftRadius: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: fontFamilies.semibold },
});
