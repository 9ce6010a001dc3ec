import type { Asset } from '@organizer/core/register/asset';
import type { Position } from '@organizer/core/register/position';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/charts/line-chart';
import { Icon } from '../../ui/icon';
import { Line } from '../../ui/stack';
import { Figure, Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { movementOver, useNetWorthHistory } from './use-net-worth-history';
import { useWholeAmount } from './use-whole-amount';

const NONE: Asset[] = [];

function LastYear({ assets, net }: { assets: Asset[]; net: bigint }) {
  const [whole, { hasRail }] = [useWholeAmount(), useLayout()];
  const history = useNetWorthHistory(assets, net, '1 year');
  if (history.length < 2) return null;
  const movement = movementOver(history, assets, whole);
  return (
    <Touchable aria-label={`${movement}. See net worth over time`} onPress={() => router.push('/net-worth')}>
      <Line gap="xs">
        <Text variant="secondary" color="onHeroMuted">
          {movement}
        </Text>
        <Icon name="forward" color="onHeroMuted" />
      </Line>
      <LineChart isOnHero label="Net worth" points={history} format={whole} height={hasRail ? 200 : 56} />
    </Touchable>
  );
}

export function NetWorth({ assets, position: { net, owed } }: { assets: Asset[]; position: Position }) {
  const whole = useWholeAmount();
  return (
    <Card fill="hero">
      <View>
        <Line style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
          <Text variant="secondary" color="onHeroMuted">
            Net worth
          </Text>
          {owed > 0n && (
            <Text variant="secondary" color="onHeroMuted">{`net of ${whole(owed)} in loans`}</Text>
          )}
        </Line>
        <Figure testID="net-worth" color="onHero">
          {whole(net)}
        </Figure>
        {/* Deferred, so that the total never waits for the history. */}
        <LastYear assets={useDeferredValue(assets, NONE)} net={useDeferredValue(net)} />
      </View>
    </Card>
  );
}
