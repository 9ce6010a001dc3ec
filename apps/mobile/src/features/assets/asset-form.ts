import type { CalendarDate } from '@organizer/core/dates/calendar-date';
import { asTypedDate, readTypedDate } from '@organizer/core/dates/typed-date';
import { isCurrency } from '@organizer/core/money/currencies';
import { readTypedCurrency } from '@organizer/core/money/currency-search';
import type { Money } from '@organizer/core/money/money';
import { readTypedAmount } from '@organizer/core/money/typed-amount';
import { type Asset, assetFieldsSchema, blankAsset, lastFourOf } from '@organizer/core/register/asset';
import { z } from 'zod';
import { decimalMark, locale } from '../../platform/locale';

export const typedCurrencySchema = z
  .string()
  .overwrite(readTypedCurrency)
  .refine(isCurrency, 'Pick a currency from the list, or type its name or code.');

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

interface TypedMoney {
  amount: string;
  currency: string;
  isLiability?: boolean;
}

function amountAt(
  field: string,
  { amount, currency, isLiability }: TypedMoney,
  stored: Money | null | undefined,
  context: z.RefinementCtx,
): string {
  // What came from elsewhere may have more decimals than could be typed, and must not block other edits.
  if (stored?.currency === currency && amount === asTypedAmount(stored.amount)) return stored.amount;
  const typed = readTypedAmount(amount, currency, decimalMark);
  if ('amount' in typed && (isLiability || !typed.negative)) return typed.amount;
  context.addIssue({ code: 'custom', path: [field], message: 'problem' in typed ? typed.problem : NEGATIVE });
  return z.NEVER;
}

const valueFields = (today: CalendarDate) => ({
  amount: z.string(),
  currency: typedCurrencySchema,
  isLiability: z.boolean(),
  date: pastDateSchema(today),
});

/** Also while other fields are wrong, so that the owner sees every problem at once. */
const ALWAYS = { when: () => true };

/** A value that was entered further east can be dated tomorrow. It must not block edits, nor outrank a newer value. */
export const latestDateOf = (asset: Asset | undefined, today: CalendarDate): CalendarDate =>
  asset?.current && asset.current.date > today ? asset.current.date : today;

/** The insured amount follows the asset's currency, unless it already had another. */
export const ownInsuredCurrency = (asset?: Asset): string | undefined =>
  asset?.insured?.currency === asset?.current?.currency ? undefined : asset?.insured?.currency;

export const valueFormSchema = (today: CalendarDate, stored?: Money | null) =>
  z
    .object(valueFields(today))
    .superRefine((value, context) => void amountAt('amount', value, stored, context), ALWAYS)
    .transform((value, context) => ({
      amount: amountAt('amount', value, stored, context),
      currency: value.currency,
      date: value.date,
    }));

export function assetFormSchema(today: CalendarDate, asset?: Asset) {
  function insuredOf(amount: string, assetCurrency: string, context: z.RefinementCtx): Money | null {
    const currency = ownInsuredCurrency(asset) ?? assetCurrency;
    return amount
      ? { amount: amountAt('insured', { amount, currency }, asset?.insured, context), currency }
      : null;
  }
  return assetFieldsSchema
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
    .superRefine((values, context) => {
      amountAt('amount', values, asset?.current, context);
      insuredOf(values.insured, values.currency, context);
    }, ALWAYS)
    .transform((values, context) => {
      const { amount, currency, date, insured, ...fields } = values;
      return {
        valuation: { amount: amountAt('amount', values, asset?.current, context), currency, date },
        fields: {
          ...fields,
          securedOn: fields.isLiability ? fields.securedOn : null,
          insured: insuredOf(insured, currency, context),
        },
      };
    });
}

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
