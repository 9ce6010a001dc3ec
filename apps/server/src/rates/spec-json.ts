import { isCurrency } from '@organizer/core/money/currencies';
import { z } from 'zod';
import type { RateDay } from './rates-file';

const YEAR_2200 = 7_258_118_400;

const numberSchema = z.union(
  [
    z.number(),
    z
      .string()
      .trim()
      .regex(/^\d+(\.\d+)?$/)
      .transform(Number),
  ],
  'must be a number',
);

const fileSchema = z.object({
  timestamp: numberSchema.pipe(z.int().min(0).max(YEAR_2200, 'must be in seconds since 1970')),
  base: z.string('must be "USD"').trim().toUpperCase().pipe(z.literal('USD', 'must be "USD"')),
  rates: z
    .record(z.string(), numberSchema.pipe(z.number().positive('must be above zero')))
    .transform((rates) => Object.fromEntries(Object.entries(rates).filter(([code]) => isCurrency(code))))
    .refine((rates) => (rates.USD ?? 1) === 1, 'USD must be 1')
    .refine((rates) => Object.keys(rates).length > 0, 'holds no ISO currency code, such as "EUR"'),
});

/** Codes that are not ISO currencies, such as crypto, are passed over. */
export function readJsonRates(text: string): RateDay {
  const { data, error } = fileSchema.safeParse(JSON.parse(text));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '));
  return data;
}
