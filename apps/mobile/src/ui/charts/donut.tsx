import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../stack';
import { Text } from '../text';
import { useColors, useLayout } from '../theme';
import { type Color, space } from '../tokens';
import { Touchable } from '../touchable';
import { Chart } from './chart';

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
  const size = useLayout().hasRail ? 220 : 140;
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
      <View testID="donut" style={{ width: size, height: size }}>
        <Chart option={option} width={size} height={size} onPress={onPress} />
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
