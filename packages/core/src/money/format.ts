import { minorUnits } from './currencies';
import { type Decimal, toFixed } from './decimal';

interface NumberStyle {
  /** The currency's sign and spacing, around the digit 1. */
  template: string;
  groupMark: string;
  decimalMark: string;
  groupBoundary: RegExp;
}

const styles = new Map<string, NumberStyle>();

// Intl only lends its punctuation: on phones it formats floats, which would bend large amounts.
function styleOf(locale: string, currency: string): NumberStyle {
  const key = `${locale} ${currency}`;
  const known = styles.get(key);
  if (known) return known;

  const sample = (value: number, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, { numberingSystem: 'latn', ...options }).format(value);
  const [, groupMark = ',', middleGroup = '', decimalMark = '.'] =
    /\d(\D)(\d+)\D\d{3}(\D)5/.exec(sample(1234567.5, {})) ?? [];
  const one = sample(1, { style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 0 });
  const style = {
    // An iPhone ignores `numberingSystem`, and may write the 1 in Arabic or Bengali.
    template: one.replace(/\p{Nd}/u, '1'),
    groupMark,
    decimalMark,
    groupBoundary: middleGroup.length === 2 ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g,
  };
  styles.set(key, style);
  return style;
}

export function formatMoney(
  amount: Decimal,
  currency: string,
  locale: string,
  places = minorUnits(currency),
): string {
  const { template, groupMark, decimalMark, groupBoundary } = styleOf(locale, currency);
  const fixed = toFixed(amount, places);
  const [whole = '', fraction] = fixed.replace('-', '').split('.');
  const digits = whole.replace(groupBoundary, groupMark) + (fraction ? decimalMark + fraction : '');
  return (fixed.startsWith('-') ? '−' : '') + template.replace('1', digits);
}
