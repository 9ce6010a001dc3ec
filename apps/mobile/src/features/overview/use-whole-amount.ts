import { useRates } from '../../data/rates';
import { useMoney } from '../shell/use-money';

/** Writes an amount in whole units of the base currency. */
export function useWholeAmount(): (amount: bigint) => string {
  const [{ baseCurrency }, money] = [useRates(), useMoney()];
  return (amount) => money(amount, baseCurrency, 0);
}
