import { minorUnits } from '../money/currencies';
import { type Decimal, magnitude, toDecimal, toFixed } from '../money/decimal';
import { DASH_FOR_NO_CENTS, readWith } from '../money/typed-amount';
import { withWesternDigits } from '../text/digits';
import { type Cell, textOf } from './cells';
import { currencyNamedBy, namesCurrency, PENCE } from './currencies';
import { scaleNamedBy, type Unit } from './units';

type DecimalMark = '.' | ',';
export type SignedAmount = { amount: string; currency: string; isNegative: boolean };

interface Parts {
  digits: string;
  exponent?: string;
  scale?: bigint;
  isNegative: boolean;
  sign: string;
}

const LONGEST = 60;
// Most cells of a long file are of the first two forms, which need less work.
const PLAIN = /^-?\d{1,15}(\.\d\d?)?$/;
const BARE = /^-?\d[\d.,]*$/;
const DRESSED =
  /^(\D*?(?:\p{L}\.)?)([.,]?\d[\d.,]*)(?:[eE]([+-]?\d{1,2}))?([万萬만億亿억]|[a-zA-Z]*\.?)(\D*)$/u;

/** "(€ 1.250,50)" is the digits 1.250,50, a minus and the sign €. */
function partsOf(text: string): Parts | null {
  if (text.length > LONGEST) return null;
  if (BARE.test(text)) return { digits: text.replace('-', ''), isNegative: text[0] === '-', sign: '' };
  const tight = withWesternDigits(text)
    .normalize('NFKC')
    .replace(/^(about|around|approx|circa|ca)\b\.? |\p{Cf}/giu, '')
    // A space is kept only between two words, as in "2 Mio EUR".
    .replace(/['’]|\s(?![a-z])|(?<![a-z])\s/gi, '')
    .replace(DASH_FOR_NO_CENTS, '')
    // Accountants write a dash by itself for zero.
    .replace(/^(\D*?)[-–—](?=\D*$)/, (_, before) => `${before}0`);
  const match = DRESSED.exec(tight);
  if (!match?.[2]) return null;
  const scale = scaleNamedBy(match[4] ?? '');
  const around = `${match[1]}0${scale ? '' : match[4]}${match[5]}`;
  return {
    digits: match[2],
    exponent: match[3],
    scale,
    // The brackets of "100 (USD)" are no minus.
    isNegative: /[-−–—▲△]|\([^)]*0/.test(around),
    sign: around.replace(/[-−–—▲△()+~≈0\s]/g, ''),
  };
}

/** For telling a column of amounts from one of names, among which may be a "401(k)". */
export function isAmount(cell: Cell): boolean {
  if (typeof cell === 'object') return 'number' in cell;
  const sign = partsOf(cell)?.sign;
  return sign === '' || Boolean(sign && namesCurrency(sign));
}

/** Nobody who writes "$45,000" means 45, and a number with an exponent has no thousands. */
function markImpliedBy({ digits, exponent, sign }: Parts, text: string): DecimalMark | undefined {
  if (exponent) return digits.includes(',') ? ',' : '.';
  return sign && /[$£¥₹]\s*[-(]?\d+,\d{3}(?![\d.,])/.test(text) ? '.' : undefined;
}

/** The decimal mark that an amount proves, or 'either' for one such as 1.234. */
export function markShownBy(text: string): DecimalMark | 'either' | undefined {
  const parts = partsOf(text);
  if (!parts || !/[.,]/.test(parts.digits)) return undefined;
  const [withPoint, withComma] = [readWith(parts.digits, '.'), readWith(parts.digits, ',')];
  if (withPoint && withComma) return markImpliedBy(parts, text) ?? 'either';
  return withPoint ? '.' : withComma ? ',' : undefined;
}

export function numberIn(cell: Cell, usualMark: DecimalMark): { value: Decimal; sign: string } | null {
  if (typeof cell === 'object')
    return 'number' in cell ? { value: toDecimal(cell.number), sign: cell.shownWith ?? '' } : null;
  if (PLAIN.test(cell)) return { value: toDecimal(cell), sign: '' };
  const parts = partsOf(cell);
  if (!parts) return null;
  const mark = markImpliedBy(parts, cell) ?? usualMark;
  const plain = readWith(parts.digits, mark) ?? readWith(parts.digits, mark === '.' ? ',' : '.');
  if (!plain) return null;
  const size = toDecimal(parts.exponent ? `${plain}e${parts.exponent}` : plain) * (parts.scale ?? 1n);
  return { value: parts.isNegative ? -size : size, sign: parts.sign };
}

function faultOf(sign = ''): string {
  if (/(^|\P{L})[CD]R\.?$/iu.test(sign))
    return 'is marked as a credit or a debit, which banks and ledgers mean in opposite ways. Write only debts with a minus.';
  return /^[\p{L}\p{Sc}.]+$/u.test(sign)
    ? 'is not an amount in a currency that we can tell.'
    : 'is not an amount.';
}

/** The unit is that of the cell's row or column. Amounts are rounded to their currency's smallest coin. */
export function readAmount(
  cell: Cell,
  { decimalMark, currency: usual }: { decimalMark: DecimalMark; currency: string },
  { currency: stated, scale = 1n }: Unit,
): SignedAmount | { problem: string } {
  const number = numberIn(cell, decimalMark);
  // A cell's format is often a whole column's, and says less than a currency that is written out.
  const sign = stated && typeof cell === 'object' ? '' : number?.sign;
  const own = sign && currencyNamedBy(sign, stated ?? usual);
  if (!number || (sign && !own)) return { problem: `“${textOf(cell)}” ${faultOf(sign)}` };
  if (own && stated && own !== stated)
    return { problem: `“${textOf(cell)}” is in ${own}, but the currency is given as ${stated}.` };
  const unit = own || stated || usual;
  const currency = unit === PENCE ? 'GBP' : unit;
  const size = magnitude(number.value) * scale;
  const amount = toFixed(unit === PENCE ? size / 100n : size, minorUnits(currency));
  if (/^\d{16}/.test(amount)) return { problem: `“${textOf(cell)}” has more than 15 digits.` };
  return { amount, currency, isNegative: number.value < 0n && /[1-9]/.test(amount) };
}
