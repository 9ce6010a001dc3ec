import type { CalendarDate } from '@organizer/core/dates/calendar-date';
import { groupNames } from '@organizer/core/register/kinds';
import type { Position, Share } from '@organizer/core/register/position';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useRates } from '../../data/rates';
import { Card, CardTitle } from '../../ui/card';
import { Donut } from '../../ui/charts/donut';
import { ShareBars } from '../../ui/charts/share-bars';
import { RatesDate } from '../assets/notices';
import { percent } from '../shell/formats';
import { useMoney } from '../shell/use-money';

export function ByKind({
  position: { byKind: shares, owned },
  count,
}: {
  position: Position;
  count: number;
}) {
  const [{ baseCurrency }, money] = [useRates(), useMoney()];
  const slices = useMemo(
    () =>
      shares.map(({ key, permille, total }) => ({
        name: groupNames[key],
        color: key,
        permille,
        share: percent(permille),
        amount: money(total, baseCurrency, 0),
      })),
    [shares, money, baseCurrency],
  );
  const openKind = useCallback(
    (index: number) => router.navigate({ pathname: '/assets', params: { kind: shares[index]?.key } }),
    [shares],
  );
  if (shares.length === 0) return null;
  return (
    <Card>
      <CardTitle title="What you own" aside={money(owned, baseCurrency, 0)} />
      <Donut
        slices={slices}
        center={{ figure: String(count), caption: count === 1 ? 'asset' : 'assets' }}
        onPress={openKind}
      />
    </Card>
  );
}

export function ByCurrency({ shares, ratesDate }: { shares: Share<string>[]; ratesDate?: CalendarDate }) {
  if (shares.length === 0) return null;
  return (
    <Card>
      <CardTitle title="By currency" />
      <ShareBars
        bars={shares.map(({ key, permille }) => ({ name: key, permille, share: percent(permille) }))}
      />
      <RatesDate day={ratesDate} />
    </Card>
  );
}
