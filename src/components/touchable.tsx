import { createContext, type ReactElement, use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MINIMUM_TOUCH_SIZE, PRESSED_OPACITY } from '@/theme/tokens';

/** The release that ends a swipe is not a tap on the row. */
export const IsSwipingContext = createContext(false);

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, a 44-point target, and pressed and disabled looks. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const isSwiping = use(IsSwipingContext);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={isSwiping ? undefined : onPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MINIMUM_TOUCH_SIZE, minWidth: MINIMUM_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});
