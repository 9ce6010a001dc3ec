import type { NetWorthPoint } from '@organizer/core/register/history';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useSnapshot } from '../../data/use-vault';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/charts/line-chart';
import { Segmented } from '../../ui/choices';
import { LatestRows } from '../../ui/latest-rows';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Amount, Figure, Text } from '../../ui/text';
import { size } from '../../ui/tokens';
import { NoRateNotice } from '../assets/notices';
import { date } from '../shell/formats';
import { Synced } from '../shell/synced';
import { monthsIn, movementOver, type Period, useNetWorthHistory } from './use-net-worth-history';
import { usePosition } from './use-position';
import { useWholeAmount } from './use-whole-amount';

const NONE: NetWorthPoint[] = [];

const Days = memo(function Days({ history }: { history: NetWorthPoint[] }) {
  const whole = useWholeAmount();
  return (
    <LatestRows
      title="Figures"
      items={history}
      renderRow={({ date: day, amount, isEstimate }) => (
        <Row
          key={day}
          title={date(day)}
          trailing={<Amount value={`${isEstimate ? '≈ ' : ''}${whole(amount)}`} />}
        />
      )}
    />
  );
});

function OverTime() {
  const [byId, { net, withoutRate }, whole] = [
    useSnapshot().register.assets,
    usePosition(),
    useWholeAmount(),
  ];
  const [period, setPeriod] = useState<Period>('1 year');
  const assets = useMemo(() => [...byId.values()], [byId]);
  const history = useNetWorthHistory(assets, net, period);
  return (
    <>
      <NoRateNotice assets={withoutRate} />
      <Segmented
        label="Period"
        options={Object.keys(monthsIn) as Period[]}
        nameOf={String}
        value={period}
        onChange={setPeriod}
      />
      <Card>
        <Figure>{whole(net)}</Figure>
        {history.length > 1 ? (
          <>
            <Text variant="secondary">{movementOver(history, assets, whole)}</Text>
            <LineChart label="Net worth" points={history} format={whole} height={200} />
          </>
        ) : (
          <Text variant="secondary">A line appears here once you have a value from before today.</Text>
        )}
        {history.some(({ isEstimate }) => isEstimate) && (
          <Text variant="caption" color="muted">
            Where a day’s exchange rates are not known, the nearest are used. Those figures are marked ≈.
          </Text>
        )}
      </Card>
      <Days history={useDeferredValue(history, NONE)} />
    </>
  );
}

export const NetWorthScreen = () => (
  <Screen title="Net worth over time" back="/" width={size.reading}>
    <Synced>
      <OverTime />
    </Synced>
  </Screen>
);
