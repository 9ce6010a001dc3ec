import { useCallback } from 'react';
import { useDeviceSetting } from '../../data/device-settings';
import { money } from './formats';

/** The same number of dots for any figure, so that its size is hidden too. */
const DOTS = '••••';
const masked = (text: string): string => text.replace(/\d([\d\s.,'’]*\d)?/g, DOTS);

/** The `mask` of a field that holds an amount. */
export const useAmountMask = () => (useDeviceSetting('hide-amounts')[0] ? DOTS : undefined);

/** How screens write an amount, which obeys "Hide amounts". */
export function useMoney(): typeof money {
  const [isHidden] = useDeviceSetting('hide-amounts');
  return useCallback((...amount) => (isHidden ? masked(money(...amount)) : money(...amount)), [isHidden]);
}
