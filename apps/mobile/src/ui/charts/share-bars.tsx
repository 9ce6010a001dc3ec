import { View } from 'react-native';
import { Line } from '../stack';
import { Text } from '../text';
import { useColors } from '../theme';
import { radius, space } from '../tokens';
import type { Slice } from './donut';

export function ShareBars({ bars }: { bars: Omit<Slice, 'color'>[] }) {
  const colors = useColors();
  const bar = { height: space.sm, borderRadius: radius.full };
  return bars.map(({ name, permille, share }) => (
    <Line key={name}>
      <Text variant="label" style={{ minWidth: 44 }}>
        {name}
      </Text>
      <View style={{ ...bar, flex: 1, backgroundColor: colors.sunken }}>
        <View style={{ ...bar, width: `${permille / 10}%`, backgroundColor: colors.accent }} />
      </View>
      <Text variant="label" style={{ minWidth: 60, textAlign: 'right' }}>
        {share}
      </Text>
    </Line>
  ));
}
