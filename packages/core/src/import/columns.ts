import { limits } from '../limits';
import { type Cell, textOf } from './cells';
import { readDate } from './dates';
import { totalIn, wordsOf } from './vocabulary';

export const roleNames = {
  name: 'Name',
  value: 'Value',
  owed: 'Amount owed',
  currency: 'Currency',
  date: 'Date',
  kind: 'Kind',
  isLiability: 'Debt, yes or no',
  institution: 'Institution',
  reference: 'Reference',
  share: 'Your share',
  location: 'Location',
  notes: 'Notes',
  closedOn: 'Closed on',
  /** The heading is a date. */
  period: 'Values on this date',
  /** The heading is an asset's name. */
  asset: 'Values of this asset',
  ignored: 'Not used',
} as const;
export type Role = keyof typeof roleNames;

export const HEADER_WITHIN = 50;

// Where two headings fit one role, the one that is listed first has it.
const usualHeadings = Object.entries({
  name: 'name, asset name, account name, asset, account, item, holding, title, description, what, bezeichnung, konto, nom, compte, nombre, cuenta',
  value: `value asset currency, whole value, current value, market value, value, current balance, balance, amount, worth, valuation, estimated value, account balance
    account value, closing balance, total value, assets, wert, betrag, saldo, kontostand, valeur, montant, solde, valor, importe`,
  owed: 'amount owed, owed, liabilities, debts, liability, debt, schulden',
  currency: 'asset currency, currency, currency code, ccy, cur, curr, wahrung, devise, moneda, valuta',
  date: 'valuation date, valued on, as of, as of date, as at, balance date, value date, date, last updated, updated, month, period, year, datum, stichtag, fecha',
  kind: 'kind, type, account type, asset type, asset class, category, class, group, section, typ, art, kategorie, categorie, tipo',
  isLiability: 'is liability, is debt, classification, asset liability, asset or liability, liability, debt',
  institution:
    'institution, institution name, provider name, provider, bank, bank name, broker, platform, company, held at, institut, banque, banco',
  reference:
    'reference ends in, reference, last 4, account number, account no, policy number, iban, ref, kontonummer',
  share: 'share in percent, my share, share, ownership, ownership share',
  location: 'location, address, adresse',
  notes: 'notes, note, comments, comment, remarks, memo, description, notiz, bemerkung',
  closedOn: 'closed on, closed',
}).map(([role, headings]) => [role as Role, headings.split(/\s*[,\n]\s*/)] as const);

/** "Value (EUR)" and "Balance in €" are "value" and "balance". */
const bareWordsOf = (heading: string) =>
  wordsOf(heading.replace(/\(.*\)|\[.*\]|( in)? +([A-Z]{3}|\p{Sc})$/u, ''));

const allHeadings = new Set(usualHeadings.flatMap(([, headings]) => headings));
export const isUsualHeading = (text: string): boolean =>
  !/\d/.test(text) && allHeadings.has(bareWordsOf(text));

/** Beside a price, an amount or a share is a number of units, and the total is the value. */
const besidePrice: Record<string, string> = { amount: '', share: '', total: 'value' };

const holdsAmounts = (cells: Cell[]) => cells.some((cell) => /\d\d|[2-9]/.test(textOf(cell)));

function rolesOf(header: Cell[], body: Cell[][], today: string): Role[] {
  const roles = header.map(
    (cell): Role => (readDate(cell, { today, dateOrder: 'dmy', isHeading: true }) ? 'period' : 'ignored'),
  );
  const hasPrice = header.some((cell) => /^(unit |share )?price|^kurs$/.test(wordsOf(textOf(cell))));
  const forms = header.map((cell) =>
    [wordsOf(textOf(cell)), bareWordsOf(textOf(cell))].map((words) =>
      hasPrice ? (besidePrice[words] ?? words) : words,
    ),
  );
  const cellsAt = (place: number) => body.map((row) => row[place] ?? '');
  for (const [role, headings] of usualHeadings) {
    const fits = (place: number) =>
      roles[place] === 'ignored' && (role !== 'owed' || holdsAmounts(cellsAt(place)));
    const [place] = headings.flatMap((heading) =>
      forms.flatMap((words, place) => (words.includes(heading) && fits(place) ? [place] : [])),
    );
    if (place !== undefined) roles[place] = role;
  }

  if (roles.includes('date') && !roles.includes('name') && !roles.includes('value'))
    // A row for each date, and a column for each asset.
    return roles.map((role, place) => {
      const heading = textOf(header[place]);
      if (['date', 'currency', 'notes'].includes(role)) return role;
      const isDerived =
        totalIn(heading) === 'surely' || /%|\b(change|growth|gain|difference)\b/i.test(heading);
      return heading && !isDerived && holdsAmounts(cellsAt(place)) ? 'asset' : 'ignored';
    });

  // Above the names of a sheet by month, the corner is often empty.
  if (
    roles.includes('period') &&
    !roles.includes('name') &&
    roles[0] === 'ignored' &&
    !/\d/.test(textOf(header[0]))
  )
    roles[0] = 'name';
  return roles;
}

export const hasAmounts = (role: Role): boolean => ['value', 'owed', 'period', 'asset'].includes(role);

export const isUsable = (roles: Role[]): boolean =>
  roles.includes('asset') || (roles.includes('name') && roles.some(hasAmounts));

/** The row that is most like a heading. Failing that, the first of the widest, for the owner to explain. */
export function findHeader(rows: Cell[][], today: string): { index: number; roles: Role[]; score: number } {
  let best = { index: 0, roles: [] as Role[], score: -1 };
  for (const [index, header] of rows.slice(0, HEADER_WITHIN).entries()) {
    // Such a sheet is refused, and that must be quick.
    if (header.length > limits.importColumns) break;
    const roles = rolesOf(header, rows.slice(index + 1, index + 200), today);
    const named = roles.filter((role) => role !== 'ignored').length;
    const score = (isUsable(roles) ? 10_000 : 0) + 10 * named + Math.min(9, header.filter(Boolean).length);
    if (score > best.score) best = { index, roles, score };
    // A row of data below can look like headings too, as its dates and years would be periods.
    if (isUsable(roles) && named > 1 && (!roles.includes('period') || named > 2)) break;
  }
  return best;
}
