import { onceFor } from '../once-for';

/** A number scaled by 10^18: exact for sums, and far finer than any coin after a conversion. */
export type Decimal = bigint;

const PLACES = 18;
export const ONE: Decimal = 10n ** BigInt(PLACES);

const DECIMAL_TEXT = /^-?\d+(?:\.\d+)?(?:e[+-]?\d{1,3})?$/;

const tenTo = onceFor((power: number) => 10n ** BigInt(power));

function scaled(text: string, power: number): bigint {
  const point = text.indexOf('.');
  const digits = BigInt(point < 0 ? text : text.slice(0, point) + text.slice(point + 1));
  const shift = point < 0 ? power : power - (text.length - point - 1);
  return shift >= 0 ? digits * tenTo(shift) : digits / tenTo(-shift);
}

/** Reads a decimal string from the wire, or a JSON number such as an exchange rate. */
export function toDecimal(value: string | number): Decimal {
  const text = String(value);
  if (!DECIMAL_TEXT.test(text)) throw new RangeError('Not a decimal number');
  const e = text.indexOf('e');
  return e < 0 ? scaled(text, PLACES) : scaled(text.slice(0, e), PLACES + Number(text.slice(e + 1)));
}

export const magnitude = (value: Decimal): Decimal => (value < 0n ? -value : value);

/** Rounds half away from zero, to exactly `places` decimals. Zero never has a minus sign. */
export function toFixed(value: Decimal, places: number): string {
  const step = tenTo(PLACES - places);
  const rounded = (magnitude(value) + step / 2n) / step;
  const digits = rounded.toString().padStart(places + 1, '0');
  const sign = value < 0n && rounded > 0n ? '-' : '';
  return places === 0 ? sign + digits : `${sign}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** The shortest exact decimal string. */
export const toDecimalText = (value: Decimal): string => toFixed(value, PLACES).replace(/\.?0+$/, '');
