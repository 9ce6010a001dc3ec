import { folded } from '../text/folded';
// From Unicode CLDR, by scripts/update-rates.ts: the phone's engine has no Intl.DisplayNames.
import names from './currency-names.json';

export const currencyNames: Readonly<Record<string, string>> = names;

const MOST_HELD = ['USD', 'EUR', 'GBP', 'CHF', 'JPY', 'CAD', 'AUD', 'CNY', 'INR'];
const codes = [...new Set([...MOST_HELD, ...Object.keys(names)])];

/** Codes whose code or name holds the text, the most widely held first. */
export const findCurrencies = (text: string): string[] =>
  codes.filter((code) => folded(`${code} ${currencyNames[code]}`).includes(folded(text)));

/** "eur" and "Euro" are EUR. A code in mixed case is left as it is, to be refused, since GBp means pence. */
export function readTypedCurrency(text: string): string {
  const typed = text.trim();
  return (
    codes.find(
      (code) => code.toLowerCase() === typed || folded(currencyNames[code] ?? '') === folded(typed),
    ) ?? typed
  );
}
