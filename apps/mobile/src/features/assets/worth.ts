import { type Asset, countedAmount } from '@organizer/core/register/asset';
import { useCallback } from 'react';
import { useRates } from '../../data/rates';
import { useMoney } from '../shell/use-money';

/** The owner's share of an asset's current value, in its own currency and, if that differs, in the base currency. */
export function useWorth(places?: number): (asset: Asset) => { value: string; converted?: string } {
  const { baseCurrency, convert } = useRates();
  const money = useMoney();
  return useCallback(
    (asset) => {
      if (!asset.current) return { value: 'No value' };
      const { currency } = asset.current;
      const amount = countedAmount(asset, asset.current.amount);
      const value = money(amount, currency, places);
      if (currency === baseCurrency) return { value };
      const converted = convert(amount, currency);
      return {
        value,
        converted: converted === null ? 'No rate' : `≈ ${money(converted, baseCurrency, places)}`,
      };
    },
    [baseCurrency, convert, money, places],
  );
}
