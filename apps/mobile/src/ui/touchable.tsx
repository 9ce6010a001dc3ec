import { createContext, use } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { size } from './tokens';

// On the web, the space bar presses only what has the role of a button.
const pressOnSpace =
  (onPress: PressableProps['onPress']) => (event: GestureResponderEvent & { key?: string }) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.(event);
  };

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});

/** Hears of every press below it, also a screen reader's, which comes with no touch. */
export const PressListener = createContext(() => {});

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  style,
  onPress,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  const listener = use(PressListener);
  function press(event: GestureResponderEvent) {
    listener();
    onPress?.(event);
  }
  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      {...(props.role && { onKeyDown: pressOnSpace(press) })}
      style={({ pressed }) => [styles.target, (pressed || props.disabled) && styles.dimmed, style]}
    />
  );
}
