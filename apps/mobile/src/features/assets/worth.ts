import type { Asset } from '@organizer/core/register/asset';
import { signedAmount } from '@organizer/core/register/position';
import type { useRates } from '../../data/server-data';
import { money } from '../shell/formats';

/** An asset's current value in its own currency and, if that differs, in the base currency. */
export function worthOf(
  asset: Asset,
  { baseCurrency, convert }: ReturnType<typeof useRates>,
): { value: string; converted?: string } {
  if (!asset.current) return { value: 'No value' };
  const { currency } = asset.current;
  const amount = signedAmount(asset, asset.current.amount);
  const value = money(amount, currency);
  if (currency === baseCurrency) return { value };
  const converted = convert(amount, currency);
  return { value, converted: converted === null ? 'No rate' : `≈ ${money(converted, baseCurrency)}` };
}
