import type { CalendarDate } from '@organizer/core/dates/calendar-date';
import { asTypedDate, readTypedDate } from '@organizer/core/dates/typed-date';
import { isCurrency } from '@organizer/core/money/currencies';
import { readTypedCurrency } from '@organizer/core/money/currency-search';
import { readTypedAmount } from '@organizer/core/money/typed-amount';
import { type Asset, assetFieldsSchema, blankAsset, lastFourOf } from '@organizer/core/register/asset';
import { z } from 'zod';
import { decimalMark, locale } from '../../platform/locale';

export const typedCurrencySchema = z
  .string()
  .overwrite(readTypedCurrency)
  .refine(isCurrency, { error: 'Pick a currency from the list, or type its name or code.', abort: true });

export const asTypedAmount = (amount = ''): string => amount.replace('.', decimalMark);
export const typedDate = (date: CalendarDate | null): string => (date ? asTypedDate(date, locale) : '');

const dateSchema = (today: CalendarDate) =>
  z
    .string()
    .transform((text) => readTypedDate(text, locale, today))
    .pipe(z.string(`Enter a real date, such as ${typedDate(today)}.`));

export const optionalDateSchema = (today: CalendarDate) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(dateSchema(today).nullable());

export const pastDateSchema = (today: CalendarDate) =>
  dateSchema(today).refine((date) => date <= today, 'This date is in the future.');

const NEGATIVE = 'A value cannot be negative. If this is money you owe, mark it as a loan or debt.';

function amountAt(
  field: string,
  text: string,
  currency: string,
  maySign: boolean,
  context: z.RefinementCtx,
): string {
  const typed = readTypedAmount(text, currency, decimalMark);
  if ('amount' in typed && (maySign || !typed.negative)) return typed.amount;
  context.addIssue({ code: 'custom', path: [field], message: 'problem' in typed ? typed.problem : NEGATIVE });
  return z.NEVER;
}

const valueFields = (today: CalendarDate) => ({
  amount: z.string(),
  currency: typedCurrencySchema,
  isLiability: z.boolean(),
  date: pastDateSchema(today),
});

export const valueFormSchema = (today: CalendarDate) =>
  z.object(valueFields(today)).transform(({ amount, currency, date, isLiability }, context) => ({
    amount: amountAt('amount', amount, currency, isLiability, context),
    currency,
    date,
  }));

export const assetFormSchema = (today: CalendarDate) =>
  assetFieldsSchema
    .omit({ closedOn: true })
    .extend({
      ...valueFields(today),
      referenceLast4: z.string().overwrite(lastFourOf),
      sharePercent: z
        .string()
        .overwrite((text) => text.replace(',', '.').replace(/[\s%]/g, ''))
        .pipe(assetFieldsSchema.shape.sharePercent),
      insured: z.string().trim(),
      policyEndDate: optionalDateSchema(today),
    })
    // Also while other fields are wrong, so that the owner sees every problem at once.
    .superRefine(
      ({ amount, currency, isLiability }, context) =>
        void amountAt('amount', amount, currency, isLiability, context),
      { when: () => true },
    )
    .transform(({ amount, currency, date, insured, ...fields }, context) => ({
      valuation: {
        amount: amountAt('amount', amount, currency, fields.isLiability, context),
        currency,
        date,
      },
      fields: {
        ...fields,
        securedOn: fields.isLiability ? fields.securedOn : null,
        insured: insured
          ? { amount: amountAt('insured', insured, currency, false, context), currency }
          : null,
      },
    }));

export type AssetFormValues = z.input<ReturnType<typeof assetFormSchema>>;

export function assetFormValues(
  asset: Asset | undefined,
  currency: string,
  today: CalendarDate,
): AssetFormValues {
  const { id, history, current, closedOn, ...fields } = asset ?? {
    ...blankAsset,
    kind: 'bank',
    id: '',
    history: [],
    current: null,
  };
  return {
    ...fields,
    amount: asTypedAmount(current?.amount),
    currency: current?.currency ?? currency,
    date: typedDate(current?.date ?? today),
    sharePercent: asTypedAmount(fields.sharePercent),
    insured: asTypedAmount(fields.insured?.amount),
    policyEndDate: typedDate(fields.policyEndDate),
  };
}

export const amountInput = { inputMode: 'decimal' } as const;
