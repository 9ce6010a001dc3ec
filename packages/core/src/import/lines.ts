import type { CalendarDate } from '../dates/calendar-date';
import { toDecimal } from '../money/decimal';
import { onceFor } from '../once-for';
import type { AssetFields } from '../register/asset';
import type { AssetGroup } from '../register/kinds';
import { readAmount, type SignedAmount, scaleInHeading } from './amounts';
import { type Cell, textOf } from './cells';
import { hasAmounts, isUsualHeading, type Role } from './columns';
import type { Conventions } from './conventions';
import { currencyInHeading, currencyNamedBy } from './currencies';
import { readDate } from './dates';
import type { Choices, ImportedAsset, Problem } from './outcome';
import { describingRoles, fieldsIn, RowProblem } from './row-fields';
import { totalIn } from './vocabulary';

/** One value of one asset. Every layout of a sheet comes down to a list of these. */
export interface Entry extends SignedAmount {
  row: number;
  column: number;
  stated: ImportedAsset['stated'];
  /** As the file has it, which tells more apart than our six kinds do. */
  kindText: string;
  /** Of the heading that it stands under, such as "Debts". */
  section?: AssetGroup;
  date?: CalendarDate;
}

/** A row, read by itself. Whether it is an asset, a heading or a total may depend on the rows around it. */
export interface Line {
  row: number;
  /** Empty for a blank row. */
  label: string;
  isSurelyTotal?: boolean;
  entries: Entry[];
}

const NO_VALUE = /^(n\/?a|null|none|\?)?$/i;

export function lineReader(header: Cell[], roles: Role[], reading: Conventions & Choices) {
  const [lines, problems] = [[] as Line[], [] as Problem[]];
  const columns = header.flatMap((heading, place) => {
    const [role, text] = [roles[place] ?? 'ignored', textOf(heading)];
    // An asset's name is no unit, though "401(k)" looks like one.
    const scale = role === 'asset' ? 1n : scaleInHeading(text);
    const unit = { currency: currencyInHeading(text, reading.currency), scale };
    return hasAmounts(role) ? [{ place, role, heading: text, ...unit }] : [];
  });
  type Filled = { column: (typeof columns)[number]; cell: Cell };

  // A file with a history says the same things about an asset in each of its rows.
  const dateNamedBy = onceFor((text: string) => readDate(text, reading));
  const isSurelyTotal = onceFor((text: string) => totalIn(text) === 'surely');
  const fieldsNamedBy = onceFor((texts: string) => {
    const byRole = texts.split('\0');
    return fieldsIn((role) => byRole[describingRoles.indexOf(role)] ?? '');
  });

  function dateIn(text: string): CalendarDate | undefined {
    if (!text) return undefined;
    const date = dateNamedBy(text);
    if (!date) throw new RowProblem(`“${text}” is not a date.`);
    if (date > reading.today) throw new RowProblem(`“${text}” is in the future.`);
    return date;
  }

  function currencyIn(text: string): string | undefined {
    const currency = text && currencyNamedBy(text.normalize('NFKC').replace(/\.$/, ''), reading.currency);
    if (text && !currency)
      throw new RowProblem(`“${text}” is not a currency that we know. Use a code such as EUR.`);
    return currency || undefined;
  }

  function noting<T>(row: number, read: () => T): T | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      problems.push({ row, message: `Left out. ${error.message}` });
    }
  }

  /** In a sheet with a column for each side, the side that does not apply often holds a zero. */
  const isUnusedSide = (role: Role, amount: string, filled: Filled[]) =>
    filled.length > 1 &&
    toDecimal(amount) === 0n &&
    (role === 'owed' ||
      (role === 'value' &&
        filled.some(({ column, cell }) => column.role === 'owed' && /[1-9]/.test(textOf(cell)))));

  function entriesIn(row: number, text: (role: Role) => string, filled: Filled[]): Entry[] {
    const [closedOn, rowDate, rowCurrency] = [
      dateIn(text('closedOn')),
      dateIn(text('date')),
      currencyIn(text('currency')),
    ];
    const fields: Partial<AssetFields> = {
      ...fieldsNamedBy(describingRoles.map(text).join('\0')),
      ...(closedOn && { closedOn }),
    };
    return filled.flatMap(
      ({ cell, column: { place, role, heading, currency, scale } }) =>
        noting(row, (): Entry[] => {
          // A heading's currency wins, as "Value (USD)" beside a currency column is already converted.
          const amount = readAmount(cell, reading, { stated: currency ?? rowCurrency, scale });
          if ('problem' in amount) throw new RowProblem(amount.problem);
          if (isUnusedSide(role, amount.amount, filled)) return [];
          const own = role === 'asset' ? fieldsNamedBy(heading) : fields;
          const stated = { name: '', ...own, ...(role === 'owed' && { isLiability: true }) };
          const date = role === 'period' ? dateIn(heading) : rowDate;
          return [{ ...amount, row, column: place, stated, kindText: text('kind'), date }];
        }) ?? [],
    );
  }

  function readRow(cells: Cell[], row: number): void {
    const text = (role: Role) => textOf(cells[roles.indexOf(role)]);
    const label = text('name') || textOf(cells.find(Boolean));
    if (!label) return void lines.push({ row, label, entries: [] });
    if (cells.every((cell, place) => textOf(cell) === textOf(header[place]))) return;
    if (isSurelyTotal(label) || isSurelyTotal(text('kind')))
      return void lines.push({ row, label, isSurelyTotal: true, entries: [] });

    const filled = columns
      .map((column) => ({ column, cell: cells[column.place] ?? '' }))
      .filter(({ cell }) => !NO_VALUE.test(textOf(cell)));
    // The head of a second table has words where the amounts belong.
    if (filled.every(({ cell }) => isUsualHeading(textOf(cell))))
      return void lines.push({ row, label, entries: [] });
    if (cells.slice(header.length).some(Boolean))
      throw new RowProblem(
        'It has more cells than there are headings. A separator inside a name or an amount needs quotation marks around it.',
      );
    const entries = entriesIn(row, text, filled);
    if (entries.length > 0) lines.push({ row, label, entries });
  }

  return { lines, problems, read: (cells: Cell[], row: number) => noting(row, () => readRow(cells, row)) };
}
