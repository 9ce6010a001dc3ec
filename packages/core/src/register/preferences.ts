import { z } from 'zod';
import { currencySchema } from '../money/money';
import { ownRatesSchema } from '../money/own-rates';

/** Each owner has one preferences record, under this id. */
export const PREFERENCES_ID = 'preferences';

export const preferencesSchema = z.strictObject({ baseCurrency: currencySchema, ownRates: ownRatesSchema });
export type Preferences = z.infer<typeof preferencesSchema>;

export const blankPreferences: Preferences = { baseCurrency: 'USD', ownRates: {} };
