import { onceFor } from '@organizer/core/once-for';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { useColors, useLayout } from './theme';
import { type Color, size, space, typeScale } from './tokens';

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif',
});

const styles = StyleSheet.create({
  ...typeScale,
  text: { fontFamily, flexShrink: 1 },
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
// A browser works a named style out once, and any other in every render.
const inkOf = onceFor((color: string) => StyleSheet.create({ ink: { color } }).ink);

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'muted' : 'text',
  style,
  ...props
}: Props) {
  return <NativeText {...props} style={[styles.text, styles[variant], inkOf(useColors()[color]), style]} />;
}

const DIGIT_WIDTH = 0.58;

/** A card's leading amount. A long one, as in rupiah, shrinks so that it does not break between digits. */
export function Figure({ children, ...props }: Props & { children: string }) {
  const { width, fontScale } = useLayout();
  const room = Math.min(width, size.listPane) - 4 * space.lg;
  const fontSize = Math.min(typeScale.figure.fontSize, room / (children.length * DIGIT_WIDTH * fontScale));
  return (
    <Text {...props} variant="figure" style={{ fontSize, lineHeight: fontSize + 6 }}>
      {children}
    </Text>
  );
}

/** An amount in a row, with its converted value below it. */
export function Amount({ value, converted }: { value: string; converted?: string | null }) {
  return (
    <Text variant="row" style={styles.amount}>
      {value}
      {converted ? <Text variant="secondary">{`\n${converted}`}</Text> : null}
    </Text>
  );
}
