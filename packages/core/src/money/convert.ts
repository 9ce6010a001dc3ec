import { type Decimal, ONE, toDecimal } from './decimal';

/** Units of each currency that one US dollar buys. */
export type Rates = Readonly<Record<string, number>>;

/** Gives null where a rate is missing: such an amount is left out, never counted at 1:1. */
export type Converter = (amount: Decimal, currency: string) => Decimal | null;

export function converterTo(baseCurrency: string, rates: Rates): Converter {
  const parsed = new Map<string, Decimal>([['USD', ONE]]);
  const rateOf = (currency: string): Decimal => {
    const rate = parsed.get(currency) ?? toDecimal(rates[currency] ?? 0);
    parsed.set(currency, rate);
    return rate;
  };

  return (amount, currency) => {
    if (currency === baseCurrency) return amount;
    const [from, to] = [rateOf(currency), rateOf(baseCurrency)];
    return from > 0n && to > 0n ? (amount * to) / from : null;
  };
}
