import { Icon, type IconName } from './icon';
import { Line } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { type Color, radius, size, space } from './tokens';
import { Touchable } from './touchable';

const variants: Record<
  'filled' | 'outline' | 'soft' | 'text' | 'danger',
  { ink: Color; fill?: Color; border?: Color }
> = {
  filled: { ink: 'onAccent', fill: 'accent' },
  outline: { ink: 'accent', fill: 'surface', border: 'control' },
  soft: { ink: 'accent', fill: 'accentSoft' },
  text: { ink: 'accent' },
  danger: { ink: 'danger', fill: 'surface', border: 'control' },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** For headers and rows. */
  compact?: boolean;
  busy?: boolean;
  busyLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  compact,
  busy,
  busyLabel = 'Saving…',
}: Props) {
  const colors = useColors();
  const { ink, fill, border } = variants[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={busy}
      style={{
        minHeight: compact || !fill ? size.touch : size.control,
        paddingVertical: fill ? space.sm : 0,
        paddingHorizontal: fill ? space.lg : space.xs,
        borderRadius: radius.control,
        borderWidth: border ? 1 : 0,
        borderColor: border && colors[border],
        backgroundColor: fill && colors[fill],
      }}
    >
      <Line gap={fill ? 'sm' : 'xs'} style={{ justifyContent: 'center' }}>
        {icon && <Icon name={icon} color={ink} />}
        <Text variant="section" color={ink} style={{ textAlign: 'center' }}>
          {busy ? busyLabel : label}
        </Text>
      </Line>
    </Touchable>
  );
}
