import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Column, Line } from '../stack';
import { Text } from '../text';
import { useColors } from '../theme';
import { Chart } from './chart';

export interface LinePoint {
  x: number;
  y: number;
  xText: string;
  yText: string;
}

interface Props {
  label: string;
  /** At least two, from left to right. */
  points: LinePoint[];
  height?: number;
  isOnHero?: boolean;
}

export function LineChart({ label, points, height = 96, isOnHero }: Props) {
  const color = useColors()[isOnHero ? 'onHero' : 'accent'];
  const [width, setWidth] = useState(0);
  const option = useMemo(() => {
    const axis = { type: 'value', show: false, min: 'dataMin', max: 'dataMax' };
    const line = {
      type: 'line',
      silent: true,
      showSymbol: false,
      clip: false,
      lineStyle: { color, width: 2 },
      areaStyle: { color, opacity: 0.08, origin: 'start' },
    };
    return {
      grid: { left: 1, right: 1, top: 4, bottom: 4 },
      xAxis: axis,
      yAxis: axis,
      series: [{ ...line, data: points.map(({ x, y }) => [x, y]) }],
    };
  }, [points, color]);

  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const low = points.reduce((a, b) => (b.y < a.y ? b : a));
  const high = points.reduce((a, b) => (b.y > a.y ? b : a));
  const say = ({ xText, yText }: LinePoint) => `${yText} on ${xText}`;
  const caption = (text: string) => (
    <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'muted'}>
      {text}
    </Text>
  );

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`${label}: from ${say(first)} to ${say(last)}. Lowest ${say(low)}, highest ${say(high)}.`}
    >
      <Line>
        <View
          style={{ flex: 1, height, overflow: 'hidden' }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <Chart option={option} width={width} height={height} />}
        </View>
        <View style={{ height, justifyContent: 'space-between', alignItems: 'flex-end' }}>
          {caption(high.yText)}
          {low.y !== high.y && caption(low.yText)}
        </View>
      </Line>
      <Line style={{ width: width || undefined, justifyContent: 'space-between' }}>
        {caption(first.xText)}
        {caption(last.xText)}
      </Line>
    </Column>
  );
}
