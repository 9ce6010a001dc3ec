import { useMemo } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { Icon } from '../icon';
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
  /** Shown where there is room. */
  amount: string;
}

interface Props {
  slices: Slice[];
  center: { figure: string; caption: string };
  onPress(index: number): void;
}

const figures: TextStyle = { flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] };

export function Donut({ slices, center, onPress }: Props) {
  const colors = useColors();
  const { hasRail, fontScale } = useLayout();
  const size = hasRail || fontScale > 1.3 ? 200 : 136;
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
    <Line gap={hasRail ? 'xxl' : 'lg'} style={{ flexWrap: 'wrap', justifyContent: 'center' }}>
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
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: (hasRail ? 300 : 164) * fontScale }}>
        {slices.map(({ name, color, share, amount }, index) => (
          <Touchable
            key={name}
            aria-label={hasRail ? `${name} ${amount} ${share}` : `${name} ${share}`}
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
              {hasRail && (
                <Text variant="secondary" style={figures}>
                  {amount}
                </Text>
              )}
              <Text variant="label" style={[figures, hasRail && { minWidth: 60 * fontScale }]}>
                {share}
              </Text>
              {hasRail && <Icon name="forward" size={16} />}
            </Line>
          </Touchable>
        ))}
      </View>
    </Line>
  );
}
