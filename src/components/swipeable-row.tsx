import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useToneColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone, toneColorNames } from '@/theme/tokens';
import { playLightHaptic } from '@/utils/haptics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IsSwipingContext } from './touchable';

const ACTION_WIDTH = 96;

export type SwipeAction = { label: string; icon: IconName; tone: Tone; onPress: () => void };

/** The props that offer a row's swipe actions to screen readers. */
export function buildAccessibilityActions(actions: SwipeAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

type Props = PropsWithChildren<{ leadingAction?: SwipeAction; trailingAction?: SwipeAction }>;

/** Runs an action when its side is swiped open, then closes. */
export function SwipeableRow({ leadingAction, trailingAction, children }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function runAction(direction: SwipeDirection): void {
    playLightHaptic();
    swipeable.current?.close();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction)?.onPress();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      renderLeftActions={leadingAction && (() => <ActionPanel {...leadingAction} />)}
      renderRightActions={trailingAction && (() => <ActionPanel {...trailingAction} />)}
      onSwipeableWillOpen={runAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
    </Swipeable>
  );
}

function ActionPanel({ label, icon, tone }: SwipeAction): ReactElement {
  const { container } = useToneColors(tone);
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: container }]}>
      <Icon name={icon} color={toneColorNames[tone].foreground} />
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: cornerRadius.card },
  panel: {
    width: ACTION_WIDTH,
    borderRadius: cornerRadius.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
