import { Progress } from '../progress';
import { Line } from '../stack';
import { Text } from '../text';
import type { Slice } from './donut';

export const ShareBars = ({ bars }: { bars: Omit<Slice, 'color'>[] }) =>
  bars.map(({ name, permille, share }) => (
    <Line key={name}>
      <Text variant="label" style={{ minWidth: 44 }}>
        {name}
      </Text>
      <Progress fraction={permille / 1000} />
      <Text variant="label" style={{ minWidth: 60, textAlign: 'right' }}>
        {share}
      </Text>
    </Line>
  ));
