import { Progress } from '../progress';
import { Line } from '../stack';
import { Text } from '../text';
import { useLayout } from '../theme';
import type { Slice } from './donut';

export function ShareBars({ bars }: { bars: Pick<Slice, 'name' | 'permille' | 'share'>[] }) {
  const { fontScale } = useLayout();
  return bars.map(({ name, permille, share }) => (
    <Line key={name}>
      <Text variant="label" style={{ minWidth: 44 * fontScale }}>
        {name}
      </Text>
      <Progress fraction={permille / 1000} />
      <Text
        variant="label"
        style={{ minWidth: 60 * fontScale, textAlign: 'right', fontVariant: ['tabular-nums'] }}
      >
        {share}
      </Text>
    </Line>
  ));
}
