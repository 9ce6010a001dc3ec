import { Text as NativeText, Platform, type TextProps } from 'react-native';
import { useColors } from './theme';
import { type Color, typeScale } from './tokens';

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif',
});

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
  return (
    <NativeText
      {...props}
      style={[typeScale[variant], { fontFamily, color: useColors()[color], flexShrink: 1 }, style]}
    />
  );
}

/** A figure, with its converted value below it. */
export function Amount({ value, converted }: { value: string; converted?: string | null }) {
  return (
    <Text variant="row" style={{ textAlign: 'right', fontVariant: ['tabular-nums'] }}>
      {value}
      {converted ? <Text variant="secondary">{`\n${converted}`}</Text> : null}
    </Text>
  );
}
