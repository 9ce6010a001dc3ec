import { z } from 'zod';
import { isCurrency } from './currencies';

export const currencySchema = z
  .string('Choose a currency.')
  .refine(isCurrency, 'Use a three-letter currency code in capitals, such as EUR.');

/** A magnitude. Whether it is owned or owed is the asset's `isLiability`, never a sign. */
export const amountSchema = z
  .string('Send the amount as a decimal string, such as "1250.50".')
  .regex(/^(?!-)/, 'An amount cannot be negative. Mark the asset as a loan or debt.')
  .regex(/^\d{1,15}(\.\d{1,4})?$/, 'Use at most 15 digits and 4 decimals, such as 1250.50.');

export const moneySchema = z.strictObject({ amount: amountSchema, currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;
