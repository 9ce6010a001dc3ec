import { isCurrency } from '../money/currencies';
import { currencyNames } from '../money/currency-search';
import { folded } from '../text/folded';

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
    円: 'JPY',
    元: 'CNY TWD',
    원: 'KRW',
    r: 'ZAR',
    rm: 'MYR',
    rp: 'IDR',
    tl: 'TRY',
    lei: 'RON MDL',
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
    руб: 'RUB',
    грн: 'UAH',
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

const byName = new Map(Object.entries(currencyNames).map(([code, name]) => [folded(name), [code]]));

function currenciesCalled(text: string): string[] {
  if (text === PENCE || text.toUpperCase() === 'GBX') return [PENCE];
  if (isCurrency(text.toUpperCase())) return [text.toUpperCase()];
  return bySign.get(text.toLowerCase().replace(/\.$/, '')) ?? byName.get(folded(text)) ?? [];
}

export const namesCurrency = (text: string): boolean => currenciesCalled(text).length > 0;

/** A code in any case, a sign or a name. */
export function currencyNamedBy(text: string, likely: string): string | undefined {
  const codes = currenciesCalled(text);
  if (codes.includes(likely)) return likely;
  // Nothing but the owner's own currency tells the crowns apart.
  return codes === bySign.get('kr') ? undefined : codes[0];
}
