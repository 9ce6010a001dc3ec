import { currencyNamedBy } from '../import/currencies';
import { countOf } from '../text/count';
import { withWesternDigits } from '../text/digits';
import { minorUnits } from './currencies';
import { currencyNames } from './currency-search';
import { amountSchema } from './money';

export type TypedAmount = { amount: string; negative: boolean } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Enter an amount, such as 1250.50.' };
// A sign or brackets, and a currency's symbol or code, may stand on either side of the digits.
const AMOUNT = /^([-−–(]?)([\p{L}\p{Sc}]*)([-−–]?)([\d.,]+)([\p{L}\p{Sc}]*)\)?$/u;
/** As in "80,-", "80:-" and "80/-". */
export const DASH_FOR_NO_CENTS = /(?<=\d)[.,:/][-–—]+(?=\D*$)/;
const SHARED_SIGNS = new Map([
  ['$', /Dollar|Peso|Real/],
  ['£', /Pound/],
]);

/** Refuses another currency's sign or code, as "€5,000" must never be saved as dollars. */
function problemWith(unit: string, currency: string): TypedAmount | undefined {
  if (!unit || SHARED_SIGNS.get(unit)?.test(currencyNames[currency] ?? '')) return undefined;
  const named = currencyNamedBy(unit, currency);
  if (!named)
    return /^[A-Z]{0,2}\p{Sc}$/u.test(unit)
      ? { problem: `Leave out “${unit}”. The currency is ${currency}.` }
      : NOT_AN_AMOUNT;
  return named === currency ? undefined : { problem: `This says ${named}, but the currency is ${currency}.` };
}

/** The digits, read with one of the two marks as the decimal mark and the other between thousands. */
export function readWith(digits: string, decimalMark: '.' | ','): string | null {
  const [whole = '', fraction = '', extra] = digits.split(decimalMark);
  const isGrouped = /^(\d*|[1-9]\d{0,2}([.,]\d{3})+|[1-9]\d?([.,]\d{2})+[.,]\d{3})$/.test(whole);
  if (!isGrouped || extra !== undefined || !/^\d*$/.test(fraction) || whole + fraction === '') return null;
  const units = whole.replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${units}.${fraction}` : units;
}

const placesOf = (amount: string) => amount.split('.')[1]?.length ?? 0;

/** Takes a point or a comma as the decimal mark in any language, since keypads offer only one of them. */
export function readTypedAmount(text: string, currency: string, localDecimalMark: string): TypedAmount {
  const match = AMOUNT.exec(
    withWesternDigits(text)
      .replace(/[\s'’]/g, '')
      .replace(DASH_FOR_NO_CENTS, ''),
  );
  if (!match) return NOT_AN_AMOUNT;
  const [, sign, unitBefore = '', innerSign, digits = '', unitAfter = ''] = match;
  const mismatch = problemWith(unitBefore, currency) ?? problemWith(unitAfter, currency);
  if (mismatch) return mismatch;

  const places = minorUnits(currency);
  const local = readWith(digits, localDecimalMark === ',' ? ',' : '.');
  const foreign = readWith(digits, localDecimalMark === ',' ? '.' : ',');
  const amount = local ?? foreign;
  if (amount === null) return NOT_AN_AMOUNT;
  // Only "1.234" and "1,234" have two readings. The local one stands if the currency settles it or agrees.
  if (foreign && foreign !== amount && placesOf(amount) > 0 !== places >= 3) {
    const [whole, decimal] = placesOf(amount) > 0 ? [foreign, amount] : [amount, foreign];
    return {
      problem: `This could mean ${whole} or ${decimal}. Type it without a mark between the thousands.`,
    };
  }
  if (placesOf(amount.replace(/(\.\d*?)0+$/, '$1')) > places) {
    return { problem: `${currency} has ${places === 0 ? 'no decimals' : countOf(places, 'decimal')}.` };
  }
  const problem = amountSchema.safeParse(amount).error?.issues[0]?.message;
  return problem ? { problem } : { amount, negative: Boolean(sign || innerSign) && /[1-9]/.test(amount) };
}
