import { type CalendarDate, calendarDateSchema } from '@organizer/core/dates/calendar-date';
import { currencySchema } from '@organizer/core/money/money';
import { readTypedAmount } from '@organizer/core/money/typed-amount';
import { type Asset, assetFieldsSchema, blankAsset } from '@organizer/core/register/asset';
import { z } from 'zod';
import { decimalMark } from '../../platform/locale';

/** "eur" is EUR, but mixed case is refused, since GBp means pence. */
export const typedCurrencySchema = z
  .string()
  .trim()
  .overwrite((code) => (code === code.toLowerCase() ? code.toUpperCase() : code))
  .pipe(currencySchema);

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
  date: z
    .string()
    .trim()
    .pipe(calendarDateSchema.refine((date) => date <= today, 'This date is in the future.')),
});

export const valueFormSchema = (today: CalendarDate) =>
  z.object(valueFields(today)).transform(({ amount, currency, date, isLiability }, context) => ({
    amount: amountAt('amount', amount, currency, isLiability, context),
    currency,
    date,
  }));

export const assetFormSchema = (today: CalendarDate) =>
  assetFieldsSchema
    .extend({
      ...valueFields(today),
      // Cut here, so that the rest of a reference never leaves the form.
      referenceLast4: z.string().overwrite((reference) => reference.replace(/[\s.\-/•]/g, '').slice(-4)),
      insured: z.string().trim(),
      policyEndDate: z
        .string()
        .trim()
        .transform((date) => date || null)
        .pipe(calendarDateSchema.nullable()),
    })
    .transform(({ amount, currency, date, insured, ...fields }, context) => ({
      valuation: {
        amount: amountAt('amount', amount, currency, fields.isLiability, context),
        currency,
        date,
      },
      fields: {
        ...fields,
        insured: insured
          ? { amount: amountAt('insured', insured, currency, false, context), currency }
          : null,
      },
    }));

export function assetFormValues(
  asset: Asset | undefined,
  currency: string,
  today: CalendarDate,
): z.input<ReturnType<typeof assetFormSchema>> {
  const { id, history, current, insured, policyEndDate, ...fields } = asset ?? {
    ...blankAsset,
    kind: 'bank',
    id: '',
    history: [],
    current: null,
  };
  const asTyped = (amount = '') => amount.replace('.', decimalMark);
  return {
    ...fields,
    amount: asTyped(current?.amount),
    currency: current?.currency ?? currency,
    date: current?.date ?? today,
    insured: asTyped(insured?.amount),
    policyEndDate: policyEndDate ?? '',
  };
}

export const amountInput = { inputMode: 'decimal' } as const;
export const currencyInput = { autoCapitalize: 'characters', autoCorrect: false, maxLength: 3 } as const;
export const dateInput = { placeholder: 'YYYY-MM-DD', keyboardType: 'numbers-and-punctuation' } as const;
