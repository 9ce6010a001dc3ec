import { getRateHistory, getRates } from '@organizer/core/api/rates';
import { type CalendarDate, utcDateOf } from '@organizer/core/dates/calendar-date';
import { DAY, SECOND } from '@organizer/core/dates/instant';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import { converterTo } from '@organizer/core/money/convert';
import { type RatesOn, ratesOver } from '@organizer/core/money/dated-rates';
import { withOwnRates } from '@organizer/core/money/own-rates';
import type { Asset } from '@organizer/core/register/asset';
import { useMemo } from 'react';
import { useServerData } from './server-data';
import { useSnapshot } from './use-vault';

const BUNDLED = { ...bundledRates, dates: {} as Record<string, CalendarDate> };

export function useRates() {
  const { baseCurrency, ownRates } = useSnapshot().register.preferences;
  const served = useServerData(getRates, DAY).data ?? BUNDLED;
  return useMemo(() => {
    const rates = withOwnRates(served.rates, ownRates);
    const hasServedRate = (currency: string) => currency === 'USD' || currency in served.rates;
    const dateOf = (currency: string) =>
      currency === 'USD'
        ? undefined
        : hasServedRate(currency)
          ? (served.dates[currency] ?? utcDateOf(served.timestamp * SECOND))
          : ownRates[currency]?.date;
    return {
      baseCurrency,
      rates,
      hasServedRate,
      dateOf,
      convert: converterTo(baseCurrency, rates),
      /** Of the oldest rate that these assets are converted at, if any is. */
      ratesDateFor(assets: readonly Asset[]): CalendarDate | undefined {
        const foreign = new Set(
          assets.flatMap(({ current, closedOn }) =>
            current && !closedOn && current.currency !== baseCurrency ? current.currency : [],
          ),
        );
        return foreign.size > 0 ? [baseCurrency, ...foreign].map(dateOf).sort()[0] : undefined;
      },
    };
  }, [baseCurrency, ownRates, served]);
}

/** Past rates, for just these days and the currencies that the assets have ever been held in. */
export function useRatesOn(assets: readonly Asset[], dates: readonly CalendarDate[]): RatesOn {
  const { baseCurrency, rates, dateOf } = useRates();
  const currencies = useMemo(() => {
    const held = new Set([baseCurrency]);
    for (const { history } of assets) for (const { currency } of history) held.add(currency);
    return [...held].sort();
  }, [assets, baseCurrency]);
  const querystring = { currencies: currencies.join(), dates: dates.join() };
  const days = useServerData(getRateHistory, currencies.length > 1 ? DAY : 'never', { querystring }).data
    ?.days;
  return useMemo(() => {
    const latest = currencies.flatMap((currency) => {
      const [date, rate] = [dateOf(currency), rates[currency]];
      return date && rate ? [{ date, rates: { [currency]: rate } }] : [];
    });
    return ratesOver([...latest, ...(days ?? [])], baseCurrency);
  }, [days, rates, dateOf, currencies, baseCurrency]);
}
