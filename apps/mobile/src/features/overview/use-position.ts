import { positionOf } from '@organizer/core/register/position';
import { useMemo } from 'react';
import { useRates } from '../../data/rates';
import { useSnapshot } from '../../data/use-vault';

/** The totals of the whole register. */
export function usePosition() {
  const [{ assets }, { convert }] = [useSnapshot().register, useRates()];
  return useMemo(() => positionOf(assets.values(), convert), [assets, convert]);
}
