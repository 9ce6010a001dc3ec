import { View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export const Column = ({ gap = 'md', style, ...props }: Props) => (
  <View {...props} style={[{ gap: space[gap] }, style]} />
);

export const Line = ({ style, ...props }: Props) => (
  <Column gap="sm" {...props} style={[{ flexDirection: 'row', alignItems: 'center' }, style]} />
);
