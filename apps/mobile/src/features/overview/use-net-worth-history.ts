import { magnitude, toFixed } from '@organizer/core/money/decimal';
import type { Asset } from '@organizer/core/register/asset';
import { historyDates, type NetWorthPoint, netWorthOverTime } from '@organizer/core/register/history';
import { countOf } from '@organizer/core/text/count';
import { useMemo } from 'react';
import { useRatesOn } from '../../data/rates';
import { useToday } from '../../data/use-vault';
import { date } from '../shell/formats';

export const monthsIn = { '1 year': 12, '5 years': 60, All: Infinity };
export type Period = keyof typeof monthsIn;

/** It ends on `net`, so that the line meets the very figure above it. */
export function useNetWorthHistory(assets: Asset[], net: bigint, period: Period): NetWorthPoint[] {
  const today = useToday();
  // One request serves every period, so that each opens at once, and offline too.
  const allDates = useMemo(
    () => [...new Set(Object.values(monthsIn).flatMap((months) => historyDates(assets, today, months)))],
    [assets, today],
  );
  const ratesOn = useRatesOn(assets, allDates);
  return useMemo(() => {
    const past = historyDates(assets, today, monthsIn[period]).slice(0, -1);
    return [...netWorthOverTime(assets, past, ratesOn), { date: today, amount: net, isEstimate: false }];
  }, [assets, today, period, ratesOn, net]);
}

export function movementOver(
  history: NetWorthPoint[],
  assets: Asset[],
  format: (amount: bigint) => string,
): string {
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last) return '';
  const change = last.amount - first.amount;
  const size = `${first.isEstimate ? 'about ' : ''}${format(magnitude(change))}`;
  const movement = toFixed(change, 0) === '0' ? 'Unchanged' : `${change > 0n ? 'Up' : 'Down'} ${size}`;
  // Writing down a house raises the line, but is no gain.
  const added = assets.filter(
    ({ closedOn, history: [start] }) => !closedOn && start && start.date > first.date,
  );
  const cause = added.length > 0 ? `, with ${countOf(added.length, 'item')} added` : '';
  return `${movement} since ${date(first.date)}${cause}`;
}
