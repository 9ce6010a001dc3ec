import { z } from 'zod';
import { currencySchema } from '../money/money';

/** Each owner has one preferences record, under this id. */
export const PREFERENCES_ID = 'preferences';

export const preferencesSchema = z.strictObject({ baseCurrency: currencySchema });
export type Preferences = z.infer<typeof preferencesSchema>;

export const blankPreferences: Preferences = { baseCurrency: 'USD' };
