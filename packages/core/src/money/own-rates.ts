import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import type { Rates } from './convert';
import { currencySchema } from './money';

/** One unit of a currency was worth `price` units of `quotedIn`. */
export const ownRateSchema = z.strictObject({
  price: z.string().regex(/^(?=.*[1-9])\d{1,9}(\.\d{1,10})?$/, 'Enter a number above zero, such as 0.25.'),
  quotedIn: currencySchema,
  date: calendarDateSchema,
});

export const ownRatesSchema = z.record(currencySchema, ownRateSchema);
export type OwnRates = z.infer<typeof ownRatesSchema>;

/** The owner's rates only fill gaps, so that an old one never outlives the arrival of a real one. */
export function withOwnRates(rates: Rates, ownRates: OwnRates): Rates {
  const filled = Object.entries(ownRates).flatMap(([currency, { price, quotedIn }]) => {
    const quote = quotedIn === 'USD' ? 1 : rates[quotedIn];
    return quote ? [[currency, quote / Number(price)]] : [];
  });
  return filled.length > 0 ? { ...Object.fromEntries(filled), ...rates } : rates;
}
