import { toDecimal } from '@organizer/core/money/decimal';
import { type Asset, isOwnedWhole, signedAmount } from '@organizer/core/register/asset';
import { useMemo, useState } from 'react';
import { LineChart } from '../../ui/charts/line-chart';
import { LatestRows } from '../../ui/latest-rows';
import { Row } from '../../ui/row';
import { Amount, Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { date } from '../shell/formats';
import { useMoney } from '../shell/use-money';
import { ValueSheet } from './value-sheet';

/** Only the values in the asset's present currency, as one line cannot mix two. */
export function ValueChart({ asset }: { asset: Asset }) {
  const { history, current } = asset;
  const [money, { hasRail }] = [useMoney(), useLayout()];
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
      <LineChart
        label={label}
        points={points}
        height={hasRail ? 160 : undefined}
        format={(amount) => money(amount, current.currency, 0)}
      />
    </>
  );
}

export function ValueHistory({ asset }: { asset: Asset }) {
  const money = useMoney();
  const [pointId, correct] = useState('');
  return (
    <>
      <LatestRows
        title="Value history"
        items={asset.history}
        renderRow={({ id, date: day, amount, currency }) => (
          <Row
            key={id}
            title={date(day)}
            trailing={<Amount value={money(signedAmount(asset, amount), currency)} />}
            onPress={() => correct(id)}
          />
        )}
      />
      {pointId !== '' && <ValueSheet asset={asset} pointId={pointId} onClose={() => correct('')} />}
    </>
  );
}
