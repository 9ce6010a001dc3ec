import { startOf } from '@organizer/core/dates/calendar-date';
import { toDecimal } from '@organizer/core/money/decimal';
import { type Asset, isOwnedWhole, signedAmount } from '@organizer/core/register/asset';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { LineChart } from '../../ui/charts/line-chart';
import { Row } from '../../ui/row';
import { Amount, Text } from '../../ui/text';
import { date } from '../shell/formats';
import { useMoney } from '../shell/use-money';

const FIRST_ROWS = 5;

/** Only the values in the asset's present currency, as one line cannot mix two. */
export function ValueChart({ asset }: { asset: Asset }) {
  const { history, current } = asset;
  const money = useMoney();
  const points = useMemo(
    () =>
      history
        .filter(
          (point, index) => point.currency === current?.currency && point.date !== history[index + 1]?.date,
        )
        .map((point) => ({
          x: startOf(point.date),
          y: Number(point.amount),
          xText: date(point.date),
          yText: money(toDecimal(point.amount), point.currency, 0),
        })),
    [history, current, money],
  );
  if (points.length < 2) return null;
  const label = `${asset.isLiability ? 'Owed' : 'Value'} over time${isOwnedWhole(asset) ? '' : ', for the whole'}`;
  return (
    <>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <LineChart label={label} points={points} />
    </>
  );
}

export function ValueHistory({ asset }: { asset: Asset }) {
  const money = useMoney();
  const [count, setCount] = useState(FIRST_ROWS);
  const more = asset.history.length > count && (
    <Button variant="text" label="Show older" onPress={() => setCount(count * 5)} />
  );
  return (
    <Section title="Value history" aside={more}>
      <Rows>
        {asset.history
          .slice(-count)
          .reverse()
          .map(({ id, date: day, amount, currency }) => (
            <Row
              key={id}
              title={date(day)}
              trailing={<Amount value={money(signedAmount(asset, amount), currency)} />}
              onPress={() => router.push(`/asset/${asset.id}/value?point=${id}`)}
            />
          ))}
      </Rows>
    </Section>
  );
}
