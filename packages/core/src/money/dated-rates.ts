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

/** Converts at a date's own rates where they are known, and else at those nearest in time. */
export function ratesOver(tables: readonly DatedRates[], baseCurrency: string): RatesOn {
  const known = tables.map(({ date, rates }) => ({
    at: startOf(date),
    convert: converterTo(baseCurrency, rates),
  }));
  return (date) => (amount, currency) => {
    if (currency === baseCurrency) return { amount, isOfThatDay: true };
    const day = startOf(date);
    let best = { amount: null as Decimal | null, isOfThatDay: false, distance: Infinity };
    for (const { at, convert } of known) {
      const isOfThatDay = at <= day && day - at <= STILL_CURRENT;
      const distance = Math.abs(day - at) + (isOfThatDay ? 0 : STILL_CURRENT);
      const converted = distance < best.distance ? convert(amount, currency) : null;
      if (converted !== null) best = { amount: converted, isOfThatDay, distance };
    }
    return best;
  };
}
