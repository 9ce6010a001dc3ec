import type { CalendarDate } from '../dates/calendar-date';
import { type Decimal, magnitude, toDecimal } from '../money/decimal';
import type { AssetFields } from '../register/asset';
import type { AssetGroup } from '../register/kinds';
import { readAmount, type SignedAmount } from './amounts';
import { type Cell, textOf } from './cells';
import { hasAmounts, type Role } from './columns';
import type { Conventions } from './conventions';
import { currencyInHeading, currencyNamedBy } from './currencies';
import { readDate } from './dates';
import type { Choices, ImportedAsset, Problem } from './outcome';
import { fieldsIn, RowProblem } from './row-fields';
import { groupNamedBy, totalIn } from './vocabulary';

/** One value of one asset. Every layout of a sheet comes down to a list of these. */
export interface Entry extends SignedAmount {
  row: number;
  stated: ImportedAsset['stated'];
  /** Of the heading that it stands under, such as "Debts". */
  section?: AssetGroup;
  date?: CalendarDate;
}

const NO_VALUE = /^(n\/?a|null|none|\?)?$/i;

/** Reads a sheet's rows in order, as headings and totals depend on the rows before them. */
export function entryReader(header: Cell[], roles: Role[], reading: Conventions & Choices) {
  const entries: Entry[] = [];
  const [problems, skipped] = [[] as Problem[], [] as Problem[]];
  const columns = header.flatMap((heading, place) => {
    const role = roles[place] ?? 'ignored';
    return hasAmounts(role)
      ? [{ place, role, heading, currency: currencyInHeading(textOf(heading), reading.currency) }]
      : [];
  });
  const dates = new Map<string, CalendarDate | null>();
  // The sum at each row, so that the sum of any run of rows up to here is one subtraction away.
  const sumsSoFar = new Set<Decimal>([0n]);
  let sum = 0n;
  let section: AssetGroup | undefined;

  function dateIn(cell: Cell | undefined): CalendarDate | undefined {
    if (!cell) return undefined;
    const date = dates.get(textOf(cell)) ?? readDate(cell, reading);
    dates.set(textOf(cell), date);
    if (!date) throw new RowProblem(`“${textOf(cell)}” is not a date.`);
    if (date > reading.today) throw new RowProblem(`“${textOf(cell)}” is in the future.`);
    return date;
  }

  function currencyIn(cell: Cell | undefined): string | undefined {
    const currency = cell && currencyNamedBy(textOf(cell), reading.currency);
    if (cell && !currency)
      throw new RowProblem(`“${textOf(cell)}” is not a currency that we know. Use a code such as EUR.`);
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

  function entriesIn(
    row: number,
    cellOf: (role: Role) => Cell | undefined,
    filled: (Column & { cell: Cell })[],
  ): Entry[] {
    const [closedOn, rowDate, rowCurrency] = [
      dateIn(cellOf('closedOn')),
      dateIn(cellOf('date')),
      currencyIn(cellOf('currency')),
    ];
    const fields: Partial<AssetFields> = { ...fieldsIn(cellOf), ...(closedOn && { closedOn }) };
    return filled.flatMap(
      ({ cell, role, heading, currency }) =>
        noting(row, (): Entry[] => {
          // A heading's currency wins, as "Value (USD)" beside a currency column is already converted.
          const amount = readAmount(cell, reading.decimalMark, currency ?? rowCurrency, reading.currency);
          if ('problem' in amount) throw new RowProblem(amount.problem);
          if (
            filled.length > 1 &&
            (role === 'owed' || role === 'value') &&
            toDecimal(amount.amount) === 0n &&
            (role === 'owed' ||
              filled.some((other) => other.role === 'owed' && /[1-9]/.test(textOf(other.cell))))
          )
            return [];
          const own =
            role === 'asset'
              ? fieldsIn((wanted) => (wanted === 'name' ? textOf(heading) : undefined))
              : fields;
          const stated = { name: '', ...own, ...(role === 'owed' && { isLiability: true }) };
          return [{ ...amount, row, stated, section, date: role === 'period' ? dateIn(heading) : rowDate }];
        }) ?? [],
    );
  }
  type Column = (typeof columns)[number];

  function readRow(cells: Cell[], row: number): void {
    const cellOf = (role: Role) => cells[roles.indexOf(role)] || undefined;
    const filled = columns
      .map((column) => ({ ...column, cell: cells[column.place] ?? '' }))
      .filter(({ cell }) => !NO_VALUE.test(textOf(cell)));
    const words = cells.map(textOf).filter(Boolean);
    const label = textOf(cellOf('name')) || words[0] || '';
    if (words.length === 0 || cells.every((cell, place) => textOf(cell) === textOf(header[place]))) return;
    if (totalIn(label) === 'surely') return void skipped.push({ row, message: `“${label}” is a total.` });
    if (filled.length === 0 && words.length === 1 && /\p{L}/u.test(label)) {
      section = groupNamedBy(label);
      return void skipped.push({ row, message: `“${label}” has no value, and is taken as a heading.` });
    }
    if (cells.slice(header.length).some(Boolean))
      throw new RowProblem(
        'It has more cells than there are headings. A separator inside a name or an amount needs quotation marks around it.',
      );
    if (filled.length === 0) throw new RowProblem(`“${label}” has no value.`);

    const found = entriesIn(row, cellOf, filled);
    const [first] = found;
    if (!first) return;
    const size = magnitude(toDecimal(first.amount));
    if ((!first.stated.name || totalIn(label)) && size > 0n && sumsSoFar.has(sum - size))
      return void skipped.push({ row, message: `“${label}” is the sum of the rows above it.` });
    if (!first.stated.name) throw new RowProblem('It has a value and no name.');
    sum += size;
    sumsSoFar.add(sum);
    entries.push(...found);
  }

  return {
    entries,
    problems,
    skipped,
    read: (cells: Cell[], row: number) => noting(row, () => readRow(cells, row)),
  };
}
