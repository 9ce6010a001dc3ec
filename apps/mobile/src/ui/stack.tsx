import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' } });
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

export const Column = ({ gap = 'md', style, ...props }: Props) => (
  <View {...props} style={[gaps[gap], style]} />
);

export const Line = ({ gap = 'sm', style, ...props }: Props) => (
  <View {...props} style={[styles.line, gaps[gap], style]} />
);
