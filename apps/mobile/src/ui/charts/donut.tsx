import { lazy, Suspense, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../stack';
import { Text } from '../text';
import { useColors } from '../theme';
import { type Color, space } from '../tokens';
import { Touchable } from '../touchable';

// The legend says everything that the ring does, so the screen does not wait for it, or fail without it.
const ChartCanvas = lazy(() => import('./chart-canvas').catch(() => ({ default: () => <View /> })));

const SIZE = 140;

export interface Slice {
  name: string;
  color: Color;
  permille: number;
  share: string;
}

interface Props {
  slices: Slice[];
  center: { figure: string; caption: string };
  onPress(index: number): void;
}

export function Donut({ slices, center, onPress }: Props) {
  const colors = useColors();
  const option = useMemo(() => {
    const data = slices.map(({ permille, color }) => ({
      value: permille,
      itemStyle: { color: colors[color] },
    }));
    const itemStyle = { borderColor: colors.surface, borderWidth: slices.length > 1 ? 2 : 0 };
    return {
      series: [
        {
          type: 'pie',
          radius: ['66%', '100%'],
          label: { show: false },
          emphasis: { disabled: true },
          itemStyle,
          data,
        },
      ],
    };
  }, [slices, colors]);

  return (
    <Line gap="lg" style={{ flexWrap: 'wrap', justifyContent: 'center' }}>
      <View testID="donut" style={{ width: SIZE, height: SIZE }}>
        <View aria-hidden>
          <Suspense>
            <ChartCanvas option={option} width={SIZE} height={SIZE} onPress={onPress} />
          </Suspense>
        </View>
        <View
          style={[
            StyleSheet.absoluteFill,
            { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
          ]}
        >
          <Text variant="heading">{center.figure}</Text>
          <Text variant="secondary">{center.caption}</Text>
        </View>
      </View>
      <View style={{ flexGrow: 1, flexBasis: 160 }}>
        {slices.map(({ name, color, share }, index) => (
          <Touchable
            key={name}
            aria-label={`${name} ${share}`}
            onPress={() => onPress(index)}
            style={{ borderTopWidth: index > 0 ? 1 : 0, borderColor: colors.line }}
          >
            <Line>
              <View
                style={{
                  width: space.md,
                  height: space.md,
                  borderRadius: space.xs,
                  backgroundColor: colors[color],
                }}
              />
              <Text variant="secondary" color="text" style={{ flexGrow: 1 }}>
                {name}
              </Text>
              <Text variant="label">{share}</Text>
            </Line>
          </Touchable>
        ))}
      </View>
    </Line>
  );
}
