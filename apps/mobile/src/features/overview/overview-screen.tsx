import { positionOf } from '@organizer/core/register/position';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useRates } from '../../data/server-data';
import { useSnapshot } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { FirstAsset, NoRateNotice } from '../assets/notices';
import { CountdownRow } from '../handover/countdown-row';
import { ReturnNotice } from '../handover/return-notice';
import { money } from '../shell/formats';
import { Synced } from '../shell/synced';
import { ByCurrency, ByKind } from './allocation';

export function OverviewScreen() {
  const { assets } = useSnapshot().register;
  const { baseCurrency, convert, ratesDate } = useRates();
  const { hasTwoPanes } = useLayout();
  const position = useMemo(() => positionOf(assets.values(), convert), [assets, convert]);
  const whole = (amount: bigint) => money(amount, baseCurrency, 0);
  const all = [...assets.values()];
  const isConverted = all.some(({ current }) => current?.currency !== baseCurrency);

  const netWorth = (
    <Card fill="hero">
      <Text variant="secondary" color="onHeroMuted">
        Net worth
      </Text>
      <Text testID="net-worth" variant="figure" color="onHero">
        {whole(position.net)}
      </Text>
      {position.owed > 0n && (
        <Text variant="secondary" color="onHeroMuted">
          {`${whole(position.owned)} in assets, less ${whole(position.owed)} in loans`}
        </Text>
      )}
    </Card>
  );
  const byKind =
    assets.size === 0 ? (
      <FirstAsset />
    ) : (
      <ByKind
        shares={position.byKind}
        total={whole(position.owned)}
        count={all.filter(({ isLiability }) => !isLiability).length}
      />
    );
  const byCurrency = (
    <ByCurrency shares={position.byCurrency} ratesDate={isConverted ? ratesDate : undefined} />
  );

  return (
    <Screen
      title="Overview"
      width={size.page}
      action={
        assets.size > 0 && <Button compact icon="add" label="Add" onPress={() => router.push('/asset/new')} />
      }
    >
      <ReturnNotice />
      <Synced>
        <NoRateNotice assets={position.withoutRate} />
        <Column gap={hasTwoPanes ? 'lg' : 'md'} style={hasTwoPanes && { flexDirection: 'row' }}>
          <Column style={hasTwoPanes && { flex: 5 }}>
            {netWorth}
            {hasTwoPanes ? byKind : <CountdownRow />}
          </Column>
          <Column style={hasTwoPanes && { flex: 3 }}>
            {hasTwoPanes ? <CountdownRow /> : byKind}
            {byCurrency}
          </Column>
        </Column>
      </Synced>
    </Screen>
  );
}
