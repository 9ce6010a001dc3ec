import { isCurrency } from '../money/currencies';
import { readTypedCurrency } from '../money/currency-search';
import { onceFor } from '../once-for';

/** A hundredth of a pound, in which London quotes shares. */
export const PENCE = 'GBp';

// A sign that several currencies share means the owner's own if that is one of them, and else the first.
const bySign = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD',
    '€': 'EUR',
    '£': 'GBP EGP',
    '¥': 'JPY CNY',
    '₹': 'INR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₪': 'ILS',
    '₫': 'VND',
    '฿': 'THB',
    '₱': 'PHP',
    '₴': 'UAH',
    '₦': 'NGN',
    us$: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    hk$: 'HKD',
    s$: 'SGD',
    r$: 'BRL',
    mx$: 'MXN',
    'cn¥': 'CNY',
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
    fr: 'CHF',
    sfr: 'CHF',
    rs: 'INR PKR LKR NPR',
    kr: 'SEK NOK DKK ISK',
    euros: 'EUR',
    dollars: 'USD CAD AUD NZD',
    pounds: 'GBP',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

const codeNamedBy = onceFor(readTypedCurrency);

/** A code in any case, a sign or a name. */
export function currencyNamedBy(text: string, likely: string): string | undefined {
  if (text === PENCE || text.toUpperCase() === 'GBX') return PENCE;
  if (isCurrency(text.toUpperCase())) return text.toUpperCase();
  const codes = bySign.get(text.toLowerCase().replace(/\.$/, ''));
  // Nothing but the owner's own currency tells the crowns apart.
  if (codes) return codes.includes(likely) ? likely : codes.includes('SEK') ? undefined : codes[0];
  const code = codeNamedBy(text);
  return isCurrency(code) ? code : undefined;
}

/** From a heading such as "Value (EUR)" or "Savings in £". */
export function currencyInHeading(heading: string, likely: string): string | undefined {
  const [, inBrackets, atEnd] =
    /[([](?:in )?([A-Za-z]{3}|\S{0,2}\p{Sc})[)\]]|[ _]([A-Z]{3}|eur|usd|gbp|chf|\S{0,2}\p{Sc})$/u.exec(
      heading,
    ) ?? [];
  const sign = inBrackets ?? atEnd;
  return sign && !/^(all|top)$/i.test(sign) ? currencyNamedBy(sign, likely) : undefined;
}
