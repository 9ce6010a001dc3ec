import type { Asset } from '@organizer/core/register/asset';
import { router } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { useRates } from '../../data/rates';
import { useSnapshot } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Column, Line } from '../../ui/stack';
import { useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { FirstAsset, NoRateNotice } from '../assets/notices';
import { ReturnNotice } from '../handover/return-notice';
import { Synced } from '../shell/synced';
import { ByCurrency, ByKind } from './allocation';
import { Attention, Headlines } from './attention';
import { Guide } from './guide';
import { Loans } from './loans';
import { NetWorth } from './net-worth';
import { usePosition } from './use-position';

const isOwned = ({ isLiability }: Asset) => !isLiability;

const UpdateValues = ({ compact }: { compact?: boolean }) => (
  <Button
    compact={compact}
    variant="outline"
    icon="refresh"
    label="Update values"
    onPress={() => router.push('/update-values')}
  />
);

export function OverviewScreen() {
  const byId = useSnapshot().register.assets;
  const { ratesDateFor } = useRates();
  const { hasRail, hasTwoPanes } = useLayout();
  const assets = useMemo(() => [...byId.values()], [byId]);
  const position = usePosition();
  // The total is drawn first, and the rest in the frames after it.
  const hasRest = useDeferredValue(true, false);
  const open = assets.filter(({ closedOn }) => !closedOn);

  const byKind =
    assets.length === 0 ? (
      <FirstAsset />
    ) : (
      <ByKind
        position={position}
        count={open.filter(isOwned).length - position.withoutRate.filter(isOwned).length}
      />
    );
  const gap = hasRail ? 'lg' : 'md';

  return (
    <Screen
      title="Overview"
      width={size.page}
      action={
        assets.length > 0 && (
          <Line>
            {hasRail && <UpdateValues compact />}
            <Button compact icon="add" label="Add" onPress={() => router.push('/asset/new')} />
          </Line>
        )
      }
    >
      <ReturnNotice />
      <Synced>
        <NoRateNotice assets={position.withoutRate} />
        <Column gap={gap} style={hasTwoPanes && { flexDirection: 'row' }}>
          <Column gap={gap} style={hasTwoPanes && { flex: 5 }}>
            <NetWorth assets={assets} position={position} />
            {hasRest && (hasTwoPanes ? byKind : <Headlines />)}
          </Column>
          <Column gap={gap} style={hasTwoPanes && { flex: 3 }}>
            {hasRest && (
              <>
                {hasTwoPanes ? <Headlines /> : byKind}
                {!hasRail && open.length > 0 && <UpdateValues />}
                <Attention />
                <Guide />
                <ByCurrency shares={position.byCurrency} ratesDate={ratesDateFor(open)} />
                <Loans />
              </>
            )}
          </Column>
        </Column>
      </Synced>
    </Screen>
  );
}
