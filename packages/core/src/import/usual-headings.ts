import type { Role } from './columns';
import { isStatistic, wordsOf } from './vocabulary';

/** Where two headings fit one role, the one that is listed first has it. */
export const usualHeadings = Object.entries({
  name: 'name, asset name, account name, asset, account, item, holding, title, description, what, bezeichnung, konto, nom, compte, nombre, cuenta',
  value: `my share, our share, value asset currency, local value, local amount, local balance, whole value, full value, current value, market value, surrender value, value, current balance, balance, amount, worth, valuation, estimated value, account balance
    account value, closing balance, total value, how much, assets, asset, aktueller wert, wert, betrag, saldo, kontostand, valeur, montant, solde, valor, importe, valore, importo, waarde, bedrag`,
  owed: 'amount owed, owed, owing, balance owed, loan balance, mortgage balance, liabilities, debts, liability, debt, mortgage, loan, schulden, restschuld',
  currency: 'asset currency, currency, currency code, ccy, cur, curr, wahrung, devise, moneda, moeda, valuta',
  date: 'valuation date, valued on, as of, as of date, as at, balance date, value date, date, last updated, updated, last checked, month, period, year, datum, stichtag, monat, fecha, data, mois, mes, mese, maand, manad, miesiac',
  kind: 'kind, type, account type, asset type, asset class, category, class, group, section, typ, art, kategorie, categorie, categoria, tipo',
  isLiability:
    'is liability, is debt, classification, asset liability, asset or liability, a l, liability, debt',
  institution:
    'institution, institution name, provider name, provider, bank, bank name, broker, platform, company, held at, institut, banque, etablissement, banco',
  reference:
    'reference ends in, reference, last 4, account number, account no, policy number, iban, ref, kontonummer',
  share:
    'share in percent, my share, your share, our share, ownership, ownership share, owned, percent owned, share',
  location: 'location, address, adresse',
  notes: 'notes, note, comments, comment, remarks, memo, description, notiz, bemerkung',
  closedOn: 'closed on, closed, status',
}).map(([role, headings]) => [role as Role, headings.split(/\s*[,\n]\s*/)] as const);

const ANOTHER_VALUE = /\b(previous|prior|last|old|purchased?|original|cost|base|converted|portfolio)\b/i;

const ANOTHER_THING =
  /\b(id|number|no|code|phone|quantity|qty|units|shares|price|premium|payment|limit|rate|exposure|hedged?|created|opened|acquired|bought|since|start|end|due|matur\w+|expir\w+|renew\w+)\b/;

/** A number or a date that is not the value, nor the value's. */
export const headsSomethingElse = (heading: string): boolean =>
  [ANOTHER_VALUE, ANOTHER_THING].some((words) => words.test(wordsOf(heading))) ||
  (isStatistic(heading) && wordsOf(heading) !== 'total');

/** "Value (EUR)" and "Balance in €" are "value" and "balance". "Value (last year)" is not the value. */
export const bareWordsOf = (heading: string): string =>
  wordsOf(
    heading
      .normalize('NFKC')
      .replace(/\(.*\)|\[.*\]| (in|IN|en) \S+$| ([A-Z]{3}|\S*\p{Sc}\S*)$|^(EUR|USD|GBP|CHF) /u, (note) =>
        ANOTHER_VALUE.test(note) ? note : '',
      ),
  );

export function isUsualHeading(text: string, ...roles: Role[]): boolean {
  if (/[1-9]/.test(text)) return false;
  const words = bareWordsOf(text);
  return usualHeadings.some(([role, headings]) => roles.includes(role) && headings.includes(words));
}
