import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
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

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) => (
  <Pressable
    role="button"
    {...props}
    {...(props.role && { onKeyDown: pressOnSpace(props.onPress) })}
    style={({ pressed }) => [
      {
        minHeight: size.touch,
        minWidth: size.touch,
        justifyContent: 'center',
        opacity: pressed || props.disabled ? 0.6 : 1,
      },
      style,
    ]}
  />
);
