import { type CalendarDate, startOf, utcDateOf } from '@organizer/core/dates/calendar-date';
import { formatDate } from '@organizer/core/dates/format';
import { DAY } from '@organizer/core/dates/instant';
import { type Decimal, ONE, toDecimal } from '@organizer/core/money/decimal';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { locale } from '../../platform/locale';
import { Line } from '../stack';
import { Text } from '../text';
import { useColors, useLayout } from '../theme';
import { space, typeScale } from '../tokens';
import { Chart } from './chart';
import { scaleAround } from './scale';

export interface LinePoint {
  date: CalendarDate;
  amount: Decimal;
}

interface Props {
  label: string;
  /** At least two, oldest first. */
  points: LinePoint[];
  format(amount: Decimal): string;
  height?: number;
  isOnHero?: boolean;
}

/** Lower than this, a chart has no room for a scale. */
const SCALED_HEIGHT = 96;
/** Above and below the line, so that the scale's figures stand level with their rules. */
const MARGIN = typeScale.caption.lineHeight / 2;

/** The width that they need, at the usual text size. */
const THREE_DATES = 200;

const plotted = ({ amount }: LinePoint) => Number(amount) / Number(ONE);

function dateLabels(first: CalendarDate, last: CalendarDate, room: number): string[] {
  const [from, to] = [startOf(first), startOf(last)];
  const middle = room < THREE_DATES ? [] : [utcDateOf((from + to) / 2)];
  return to - from < 90 * DAY
    ? [first, last].map((day) => formatDate(day, locale))
    : [first, ...middle, last].map((day) => formatDate(day, locale, 'month'));
}

/** Known before the first frame. A hidden screen measures nothing, and keeps the width that it had. */
function useWidth() {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [onLayout] = useState(() => () => {
    const measured = Math.floor(ref.current?.getBoundingClientRect().width ?? 0);
    if (measured > 0) setWidth(measured);
  });
  useLayoutEffect(onLayout, [onLayout]);
  return [width, { ref, onLayout }] as const;
}

export function LineChart({ label, points, format, height = SCALED_HEIGHT, isOnHero }: Props) {
  const color = useColors()[isOnHero ? 'onHero' : 'accent'];
  const { fontScale } = useLayout();
  const [width, measured] = useWidth();
  const low = points.reduce((a, b) => (b.amount < a.amount ? b : a));
  const high = points.reduce((a, b) => (b.amount > a.amount ? b : a));
  const scale = height >= SCALED_HEIGHT ? scaleAround(plotted(low), plotted(high)) : [];
  const [max = 'dataMax', , min = 'dataMin'] = scale;

  const option = useMemo(
    () => ({
      grid: { left: 1, right: space.xs, top: MARGIN, bottom: MARGIN, outerBoundsMode: 'none' },
      xAxis: { type: 'value', show: false, min: 'dataMin', max: 'dataMax' },
      yAxis: { type: 'value', show: false, min, max },
      series: [
        { points, showSymbol: false, areaStyle: { color, opacity: 0.08, origin: 'start' } },
        { points: points.slice(-1), symbol: 'circle', symbolSize: space.sm },
      ].map(({ points, ...style }) => ({
        ...{ type: 'line', silent: true, clip: false, color, ...style },
        data: points.map((point) => [startOf(point.date), plotted(point)]),
      })),
    }),
    [points, color, min, max],
  );

  const [first = low, last = high] = [points[0], points.at(-1)];
  const say = ({ date, amount }: LinePoint) => `${format(amount)} on ${formatDate(date, locale)}`;
  const caption = (text: string, key: number) => (
    <Text key={key} variant="caption" color={isOnHero ? 'onHeroMuted' : 'muted'}>
      {text}
    </Text>
  );

  return (
    <Line
      accessible
      role="img"
      aria-label={`${label}: from ${say(first)} to ${say(last)}. Lowest ${say(low)}, highest ${say(high)}.`}
      style={styles.chart}
    >
      <View {...measured} style={styles.plot}>
        <View style={[styles.rules, { height }]}>
          {scale.map((value) => (
            <View key={value} style={[styles.rule, { backgroundColor: color }]} />
          ))}
        </View>
        {width > 0 && <Chart option={option} width={width} height={height} />}
        <Line style={styles.dates}>{dateLabels(first.date, last.date, width / fontScale).map(caption)}</Line>
      </View>
      {scale.length > 0 && (
        <View style={[styles.scale, { minHeight: height }]}>
          {scale.map((value) => format(toDecimal(value))).map(caption)}
        </View>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  plot: { flex: 1, overflow: 'hidden' },
  rules: { justifyContent: 'space-between', paddingVertical: MARGIN },
  rule: { height: 1, opacity: 0.15 },
  dates: { justifyContent: 'space-between' },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end' },
});
