import { startOf } from '@organizer/core/dates/calendar-date';
import { magnitude, toFixed } from '@organizer/core/money/decimal';
import type { Asset } from '@organizer/core/register/asset';
import { historyDates, netWorthOverTime } from '@organizer/core/register/history';
import type { Position } from '@organizer/core/register/position';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRates, useRatesOn } from '../../data/rates';
import { useToday } from '../../data/use-vault';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/charts/line-chart';
import { Segmented } from '../../ui/choices';
import { Figure, Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { date } from '../shell/formats';
import { useMoney } from '../shell/use-money';

const ranges = { '1 year': 12, '5 years': 60, All: Infinity };
type Range = keyof typeof ranges;
const NONE: Asset[] = [];

function OverTime({ assets, net }: { assets: Asset[]; net: bigint }) {
  const [{ baseCurrency }, money, today] = [useRates(), useMoney(), useToday()];
  const { hasRail } = useLayout();
  const [range, setRange] = useState<Range>('1 year');

  const dates = useMemo(
    () => historyDates(assets, today, ranges[range]).slice(0, -1),
    [assets, today, range],
  );
  const ratesOn = useRatesOn(assets, dates);
  const history = useMemo(() => {
    const past = netWorthOverTime(assets, dates, ratesOn);
    // The line ends on the very figure above it.
    return [...past, { date: today, net, isEstimate: false }];
  }, [assets, dates, today, ratesOn, net]);
  const points = useMemo(
    () =>
      history.map((point) => ({
        x: startOf(point.date),
        y: Number(toFixed(point.net, 0)),
        xText: date(point.date),
        yText: money(point.net, baseCurrency, 0),
      })),
    [history, money, baseCurrency],
  );

  const [first] = history;
  if (!first || history.length < 2) return null;
  const change = net - first.net;
  const movement =
    toFixed(change, 0) === '0'
      ? 'Unchanged'
      : `${change > 0n ? 'Up' : 'Down'} ${money(magnitude(change), baseCurrency, 0)}`;
  return (
    <>
      <Text variant="secondary" color="onHero">{`${movement} since ${date(first.date)}`}</Text>
      <LineChart isOnHero label="Net worth" points={points} height={hasRail ? 170 : 64} />
      <Segmented
        isOnHero
        label="Period"
        options={Object.keys(ranges) as Range[]}
        nameOf={String}
        value={range}
        onChange={setRange}
      />
      {history.some(({ isEstimate }) => isEstimate) && (
        <Text variant="caption" color="onHeroMuted">
          Where a day’s exchange rates are not known, the nearest are used.
        </Text>
      )}
    </>
  );
}

export function NetWorth({
  assets,
  position: { net, owned, owed },
}: {
  assets: Asset[];
  position: Position;
}) {
  const [{ baseCurrency }, money] = [useRates(), useMoney()];
  const whole = (amount: bigint) => money(amount, baseCurrency, 0);
  return (
    <Card fill="hero">
      <Text variant="secondary" color="onHeroMuted">
        Net worth
      </Text>
      <Figure testID="net-worth" color="onHero">
        {whole(net)}
      </Figure>
      {owed > 0n && (
        <Text
          variant="secondary"
          color="onHeroMuted"
        >{`${whole(owned)} in assets, less ${whole(owed)} in loans`}</Text>
      )}
      {/* Deferred, so that the total never waits for the history. */}
      <OverTime assets={useDeferredValue(assets, NONE)} net={useDeferredValue(net)} />
    </Card>
  );
}
