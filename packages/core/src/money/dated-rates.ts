import { type CalendarDate, startOf } from '../dates/calendar-date';
import { DAY } from '../dates/instant';
import { converterTo, type Rates } from './convert';
import type { Decimal } from './decimal';

export interface DatedRates {
  date: CalendarDate;
  rates: Rates;
}

export type RatesOn = (
  date: CalendarDate,
) => (amount: Decimal, currency: string) => { amount: Decimal | null; isOfThatDay: boolean };

/** Markets close for weekends and holidays, so rates this much older still count as a day's own. */
const STILL_CURRENT = 7 * DAY;

/** Converts at a date's own rates where they are known, and else at each currency's nearest in time. */
export function ratesOver(tables: readonly DatedRates[], baseCurrency: string): RatesOn {
  const known = tables.map(({ date, rates }) => ({ at: startOf(date), rates }));

  function nearest(currency: string, day: number) {
    let best = { rate: 0, isOfThatDay: currency === 'USD', distance: Infinity };
    for (const { at, rates } of currency === 'USD' ? [] : known) {
      const isOfThatDay = at <= day && day - at <= STILL_CURRENT;
      const [rate, distance] = [rates[currency], Math.abs(day - at) + (isOfThatDay ? 0 : STILL_CURRENT)];
      if (rate && distance < best.distance) best = { rate, isOfThatDay, distance };
    }
    return best;
  }

  return (date) => (amount, currency) => {
    if (currency === baseCurrency) return { amount, isOfThatDay: true };
    const [from, to] = [nearest(currency, startOf(date)), nearest(baseCurrency, startOf(date))];
    return {
      amount: converterTo(baseCurrency, { [currency]: from.rate, [baseCurrency]: to.rate })(amount, currency),
      isOfThatDay: from.isOfThatDay && to.isOfThatDay,
    };
  };
}
