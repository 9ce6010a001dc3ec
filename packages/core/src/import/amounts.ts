import { minorUnits } from '../money/currencies';
import { type Decimal, magnitude, toDecimal, toFixed } from '../money/decimal';
import { readWith } from '../money/typed-amount';
import { type Cell, textOf } from './cells';
import { currencyNamedBy, PENCE } from './currencies';

type DecimalMark = '.' | ',';
export type SignedAmount = { amount: string; currency: string; isNegative: boolean };

const MINUS = /[-−–—(]/g;
const SCALES: Record<string, bigint> = { k: 1_000n, K: 1_000n, m: 1_000_000n, M: 1_000_000n };

/** "(€ 1.250,50)" is the digits 1.250,50, a minus and the sign €. Accountants write a dash for zero. */
function partsOf(text: string) {
  const tight = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(/(?<=\d)[.,][-–]+$/, '')
    .replace(/^(\D*?)[-–—](\D*)$/, (_, before, after) => `${before}0${after}`);
  const [, before = '', digits, exponent = '0', scale = '', after = ''] =
    /^(\D*?(?:\p{L}\.)?)([.,]?\d[\d.,]*)(?:[eE]([+-]?\d{1,2}))?([kKmM](?![\p{L}]))?(\D*)$/u.exec(tight) ?? [];
  if (!digits) return null;
  const around = before + after;
  return {
    digits,
    exponent,
    scale: SCALES[scale] ?? 1n,
    isNegative: around.search(MINUS) >= 0,
    sign: around.replace(MINUS, '').replace(/[)+~≈]/g, ''),
  };
}

/** The decimal mark that an amount proves, or 'either' for one such as 1.234. */
export function markShownBy(cell: Cell): DecimalMark | 'either' | undefined {
  const digits = typeof cell === 'string' && partsOf(cell)?.digits;
  if (!digits || !/[.,]/.test(digits)) return undefined;
  const [withPoint, withComma] = [readWith(digits, '.'), readWith(digits, ',')];
  if (withPoint && withComma) return 'either';
  return withPoint ? '.' : withComma ? ',' : undefined;
}

function numberIn(cell: Cell, mark: DecimalMark): { value: Decimal; sign: string } | null {
  if (typeof cell === 'object')
    return 'number' in cell ? { value: toDecimal(cell.number), sign: cell.shownWith ?? '' } : null;
  const parts = partsOf(cell);
  const plain = parts && (readWith(parts.digits, mark) ?? readWith(parts.digits, mark === '.' ? ',' : '.'));
  if (!plain) return null;
  return {
    value: toDecimal(`${parts.isNegative ? '-' : ''}${plain}e${parts.exponent}`) * parts.scale,
    sign: parts.sign,
  };
}

/** From a heading such as "Value ($000)" or "Balance, in millions". */
export function scaleInHeading(heading: string): bigint {
  if (/\bmillions\b|\(\S?(m|mn|mio)\)/i.test(heading)) return 1_000_000n;
  return /\bthousands\b|\(\S?(k|tsd)\)|(?<![\d.,])000s?\b/i.test(heading) ? 1_000n : 1n;
}

/** `stated` is the currency of the cell's row or column. Amounts are rounded to their currency's smallest coin. */
export function readAmount(
  cell: Cell,
  { decimalMark, currency: usual }: { decimalMark: DecimalMark; currency: string },
  { stated, scale }: { stated: string | undefined; scale: bigint },
): SignedAmount | { problem: string } {
  // A cell's format is often a whole column's, and says less than a currency that is written out.
  const number = numberIn(
    stated && typeof cell === 'object' && 'number' in cell ? { number: cell.number } : cell,
    decimalMark,
  );
  const own = number?.sign && currencyNamedBy(number.sign, stated ?? usual);
  if (!number || (number.sign && !own))
    return {
      problem: `“${textOf(cell)}” is not an amount${number ? ' in a currency that we can tell' : ''}.`,
    };
  if (own && stated && own !== stated)
    return { problem: `“${textOf(cell)}” is in ${own}, but the currency is given as ${stated}.` };
  const unit = own || stated || usual;
  const [value, currency] =
    unit === PENCE ? [(number.value * scale) / 100n, 'GBP'] : [number.value * scale, unit];
  const amount = toFixed(magnitude(value), minorUnits(currency));
  if (/^\d{16}/.test(amount)) return { problem: `“${textOf(cell)}” has more than 15 digits.` };
  return { amount, currency, isNegative: value < 0n && /[1-9]/.test(amount) };
}
