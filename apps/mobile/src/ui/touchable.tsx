import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from './tokens';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) => (
  <Pressable
    role="button"
    {...props}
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
