import { Column, Line } from './stack';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf(option: Value): string;
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few. Wraps unless it is inside something that scrolls sideways. */
export function Chips<Value>({ label, options, nameOf, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <Line role="radiogroup" aria-label={label} style={{ flexWrap: 'wrap' }}>
      {options.map((option) => (
        <Touchable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={{
            paddingVertical: space.xs,
            paddingHorizontal: space.lg,
            borderRadius: radius.full,
            backgroundColor: colors[option === value ? 'accent' : 'sunken'],
          }}
        >
          <Text variant="label" color={option === value ? 'onAccent' : 'text'}>
            {nameOf(option)}
          </Text>
        </Touchable>
      ))}
    </Line>
  );
}

export const ChipField = <Value,>(props: ChoiceProps<Value>) => (
  <Column gap="xs">
    <Text variant="label">{props.label}</Text>
    <Chips {...props} />
  </Column>
);

export function Segmented<Value>({ label, options, nameOf, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const chosen = { backgroundColor: colors.surface, borderColor: colors.control };
  return (
    <Line
      role="radiogroup"
      aria-label={label}
      gap="xs"
      style={{
        flexWrap: 'wrap',
        padding: 2,
        borderRadius: radius.control,
        backgroundColor: colors.sunken,
      }}
    >
      {options.map((option) => (
        <Touchable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            {
              flexGrow: 1,
              flexBasis: 76 * fontScale,
              alignItems: 'center',
              borderRadius: radius.control - 2,
              borderWidth: 1,
              borderColor: 'transparent',
            },
            option === value && chosen,
          ]}
        >
          <Text variant="label" color={option === value ? 'text' : 'muted'} style={{ textAlign: 'center' }}>
            {nameOf(option)}
          </Text>
        </Touchable>
      ))}
    </Line>
  );
}
