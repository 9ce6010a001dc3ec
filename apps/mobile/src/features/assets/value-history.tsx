import { toDecimal } from '@organizer/core/money/decimal';
import { type Asset, isOwnedWhole, signedAmount, type ValuePoint } from '@organizer/core/register/asset';
import { useMemo, useState } from 'react';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { LineChart } from '../../ui/charts/line-chart';
import { Row } from '../../ui/row';
import { Amount, Text } from '../../ui/text';
import { date } from '../shell/formats';
import { useMoney } from '../shell/use-money';
import { ValueSheet } from './value-sheet';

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
        .map(({ date, amount }) => ({ date, amount: toDecimal(amount) })),
    [history, current],
  );
  if (!current || points.length < 2) return null;
  const label = `${asset.isLiability ? 'Owed' : 'Value'} over time${isOwnedWhole(asset) ? '' : ', for the whole'}`;
  return (
    <>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <LineChart label={label} points={points} format={(amount) => money(amount, current.currency, 0)} />
    </>
  );
}

export function ValueHistory({ asset }: { asset: Asset }) {
  const money = useMoney();
  const [count, setCount] = useState(FIRST_ROWS);
  const [correcting, correct] = useState<ValuePoint>();
  const more = asset.history.length > count && (
    <Button variant="text" label="Show older" onPress={() => setCount(count * 5)} />
  );
  return (
    <Section title="Value history" aside={more}>
      <Rows>
        {asset.history
          .slice(-count)
          .reverse()
          .map((point) => (
            <Row
              key={point.id}
              title={date(point.date)}
              trailing={<Amount value={money(signedAmount(asset, point.amount), point.currency)} />}
              onPress={() => correct(point)}
            />
          ))}
      </Rows>
      {correcting && <ValueSheet asset={asset} pointId={correcting.id} onClose={() => correct(undefined)} />}
    </Section>
  );
}
