import { View } from 'react-native';
import { Icon } from './icon';
import { Row } from './row';
import { useColors } from './theme';
import { radius, space } from './tokens';

interface Props<Value> {
  title: string;
  detail?: string;
  value: Value;
  onChange(isOn: boolean): void;
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

export function SwitchRow({ value, onChange, ...text }: Props<boolean>) {
  const colors = useColors();
  const track = (
    <View
      style={{
        width: 52,
        padding: 2,
        alignItems: value ? 'flex-end' : 'flex-start',
        borderRadius: radius.full,
        borderWidth: 2,
        borderColor: colors[value ? 'accent' : 'control'],
        backgroundColor: colors[value ? 'accent' : 'surface'],
      }}
    >
      <View
        style={{
          ...centered,
          width: 24,
          height: 24,
          borderRadius: radius.full,
          backgroundColor: colors[value ? 'onAccent' : 'control'],
        }}
      >
        {value && <Icon name="check" color="accent" size={16} />}
      </View>
    </View>
  );
  return (
    <Row {...text} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />
  );
}

export function CheckRow({
  value,
  onChange,
  isNested,
  ...text
}: Props<boolean | 'mixed'> & { isNested?: boolean }) {
  const colors = useColors();
  const box = (
    <View
      style={{
        ...centered,
        width: 24,
        height: 24,
        marginLeft: isNested ? space.xxl : 0,
        borderRadius: 6,
        borderWidth: 2,
        borderColor: colors[value ? 'accent' : 'control'],
        backgroundColor: colors[value ? 'accent' : 'surface'],
      }}
    >
      {value && <Icon name={value === 'mixed' ? 'mixed' : 'check'} color="onAccent" size={16} />}
    </View>
  );
  return (
    <Row
      {...text}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(value === false)}
      leading={box}
      trailing={null}
    />
  );
}
