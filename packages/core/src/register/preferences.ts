import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { currencySchema } from '../money/money';

/** Each owner has one preferences record, under this id. */
export const PREFERENCES_ID = 'preferences';

export const preferencesSchema = z.strictObject({ baseCurrency: currencySchema });
export type Preferences = z.infer<typeof preferencesSchema>;

export const blankPreferences: Preferences = { baseCurrency: 'USD' };

/** A rate that the owner entered for a currency that has none: one unit is worth `price` of `currency`. */
export const ownRateSchema = z.strictObject({
  price: z.number().min(1e-9).max(1e9),
  currency: currencySchema,
  date: calendarDateSchema,
});
export type OwnRate = z.infer<typeof ownRateSchema>;
