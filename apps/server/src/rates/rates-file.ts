import type { bundledRates } from '@organizer/core/money/bundled-rates';
import { isCurrency } from '@organizer/core/money/currencies';
import { z } from 'zod';

export type RateTable = typeof bundledRates;

const YEAR_2200 = 7_258_118_400;

const fileSchema = z.object({
  timestamp: z.int().min(0).max(YEAR_2200, 'must be in seconds since 1970'),
  base: z.string('must be "USD"').trim().toUpperCase().pipe(z.literal('USD', 'must be "USD"')),
  rates: z
    .record(
      z.string(),
      z
        .union(
          [
            z.number(),
            z
              .string()
              .regex(/^\d+(\.\d+)?$/)
              .transform(Number),
          ],
          'must be a number',
        )
        .pipe(z.number().positive('must be above zero')),
    )
    .transform((rates) => Object.fromEntries(Object.entries(rates).filter(([code]) => isCurrency(code))))
    .refine((rates) => (rates.USD ?? 1) === 1, 'USD must be 1')
    .refine((rates) => Object.keys(rates).length > 0, 'holds no ISO currency code, such as "EUR"'),
});

/** Throws with the cause. Codes that are not ISO currencies, such as crypto, are passed over. */
export function readRatesFile(bytes: Uint8Array): RateTable {
  const parsed = fileSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!parsed.success)
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '),
    );
  return { ...parsed.data, rates: { ...parsed.data.rates, USD: 1 } };
}
