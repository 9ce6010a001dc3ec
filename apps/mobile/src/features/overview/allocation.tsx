import type { CalendarDate } from '@organizer/core/dates/calendar-date';
import { type AssetKind, groupNames } from '@organizer/core/register/kinds';
import type { Share } from '@organizer/core/register/position';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { Card, SectionHeader } from '../../ui/card';
import { Donut } from '../../ui/charts/donut';
import { ShareBars } from '../../ui/charts/share-bars';
import { RatesDate } from '../assets/notices';
import { percent } from '../shell/formats';

export function ByKind({
  shares,
  total,
  count,
}: {
  shares: Share<AssetKind>[];
  total: string;
  count: number;
}) {
  const slices = useMemo(
    () =>
      shares.map(({ key, permille }) => ({
        name: groupNames[key],
        color: key,
        permille,
        share: percent(permille),
      })),
    [shares],
  );
  const openKind = useCallback(
    (index: number) => router.navigate({ pathname: '/assets', params: { kind: shares[index]?.key } }),
    [shares],
  );
  if (shares.length === 0) return null;
  return (
    <Card>
      <SectionHeader title="What you own" aside={total} />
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
      <SectionHeader title="By currency" />
      <ShareBars
        bars={shares.map(({ key, permille }) => ({ name: key, permille, share: percent(permille) }))}
      />
      <RatesDate day={ratesDate} />
    </Card>
  );
}
