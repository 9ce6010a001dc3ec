import type { CalendarDate } from '../dates/calendar-date';
import { onceFor } from '../once-for';
import type { AssetGroup } from '../register/kinds';
import { readAmount, type SignedAmount } from './amounts';
import { type Cell, isNumberCell, type NumberedRow, textOf } from './cells';
import { hasAmounts, type Role } from './columns';
import type { Conventions } from './conventions';
import { currencyNamedBy } from './currencies';
import { readDate } from './dates';
import { headingIn } from './headings';
import type { Choices, ImportedAsset, Problem } from './outcome';
import type { OwnTotal } from './own-total';
import { detailsReader, RowProblem } from './row-fields';
import type { Table } from './table';
import { type Unit, unitInHeading, unitInName } from './units';
import { isUsualHeading } from './usual-headings';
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

interface AmountColumn {
  place: number;
  role: Role;
  heading: string;
  unit: Unit;
}

const NO_VALUE = /^(n\/?a|null|none|\?)?$/i;

export function lineReader(
  { header, roles, unit: titled, asOf, debtColumns }: Table,
  choices: Conventions & Choices,
) {
  const [lines, problems, totals] = [[] as Line[], [] as Problem[], [] as OwnTotal[]];
  const reading = { ...choices, currency: titled?.currency ?? choices.currency };
  function takeUnitsFrom(headings: Cell[], wanted: AmountColumn[]): void {
    for (const column of wanted) {
      const unitIn = column.role === 'asset' ? unitInName : unitInHeading;
      column.unit = unitIn(textOf(headings[column.place]), reading.currency);
    }
  }
  const allColumns = roles.map((role, place) => ({
    place,
    role,
    heading: textOf(header.cells[place]),
    unit: {},
  }));
  takeUnitsFrom(header.cells, allColumns);
  const columns = allColumns.filter(({ role }) => hasAmounts(role));
  const totalColumns = allColumns
    .filter(({ role, heading }) => roles.includes('asset') && role === 'ignored' && totalIn(heading))
    .map((column) => ({ column, total: { label: column.heading, amounts: [] } as OwnTotal }));
  totals.push(...totalColumns.map(({ total }) => total));
  const places = new Map(roles.map((role) => [role, roles.indexOf(role)]));
  const cellIn = (cells: Cell[], role: Role) => {
    const place = places.get(role);
    return place === undefined ? '' : cells[place];
  };
  const textIn = (cells: Cell[], role: Role) => textOf(cellIn(cells, role));

  // A file with a history says the same things about an asset in each of its rows.
  const isSurelyTotal = onceFor((text: string) => totalIn(text) === 'surely');
  const dateNamedBy = onceFor((text: string) => readDate(text, reading));
  const currencyIn = onceFor((text: string) => {
    const currency = text && currencyNamedBy(text.normalize('NFKC').replace(/\.$/, ''), reading.currency);
    if (text && !currency)
      throw new RowProblem(`“${text}” is not a currency that we know. Use a code such as EUR.`);
    return currency || undefined;
  });
  const details = detailsReader(roles, reading.today, dateIn);

  function dateIn(cell: Cell = ''): CalendarDate | undefined {
    const text = textOf(cell);
    if (!text) return undefined;
    const date = isNumberCell(cell) ? readDate(cell, reading) : dateNamedBy(text);
    if (!date) throw new RowProblem(`“${text}” is not a date.`);
    if (date > reading.today) throw new RowProblem(`“${text}” is in the future.`);
    return date;
  }

  function noting<T>(row: number, read: () => T): T | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      problems.push({ row, message: `Left out. ${error.message}` });
    }
  }
  // A fault in a heading is named once, and not for each row below it.
  const periodOf = onceFor((heading: string) => noting(header.row, () => dateIn(heading || ' ')));

  // A heading's currency wins, as "Value (USD)" beside a currency column is already converted.
  const amountIn = (cells: Cell[], { place, unit }: AmountColumn, rowCurrency?: string) =>
    readAmount(cells[place] ?? '', reading, {
      currency: unit.currency ?? rowCurrency,
      scale: unit.scale ?? titled?.scale,
    });
  const amountsIn = (cells: Cell[], wanted: AmountColumn[]) =>
    wanted.map((column) => amountIn(cells, column)).filter((amount) => 'amount' in amount);

  /** In a sheet with a column for each side, the side that does not apply often holds a zero. */
  const isUnusedSide = (cells: Cell[], role: Role) =>
    role === 'owed' || (role === 'value' && /[1-9]/.test(textIn(cells, 'owed')));

  function entriesIn({ cells, row }: NumberedRow, filled: AmountColumn[]): Entry[] {
    const rowDate = dateIn(cellIn(cells, 'date')) ?? asOf?.date;
    const rowCurrency = currencyIn(textIn(cells, 'currency'));
    const { owned, owed } = details.ofRow(cells);
    const kindText = textIn(cells, 'kind');
    const entries: Entry[] = [];
    for (const column of filled)
      noting(row, () => {
        const { place, role, heading } = column;
        const date = role === 'period' ? periodOf(heading) : rowDate;
        if (role === 'period' && !date) return;
        const found = amountIn(cells, column, rowCurrency);
        if ('problem' in found) throw new RowProblem(found.problem);
        const { amount, currency, isNegative } = found;
        if (filled.length > 1 && Number(amount) === 0 && isUnusedSide(cells, role)) return;
        const stated = role === 'asset' ? details.ofHeading(heading) : role === 'owed' ? owed : owned;
        entries.push({
          amount,
          currency,
          isNegative,
          row,
          column: place,
          stated,
          kindText,
          date,
          section: debtColumns[place] ? 'liability' : undefined,
        });
      });
    return entries;
  }

  function readRow(numbered: NumberedRow): void {
    const { cells, row } = numbered;
    const label = textIn(cells, 'name') || textOf(cells.find(Boolean));
    if (!label) return void lines.push({ row, label, entries: [] });
    if (cells.every((cell, place) => textOf(cell) === textOf(header.cells[place])))
      return void takeUnitsFrom(cells, columns);
    if (isSurelyTotal(label) || isSurelyTotal(textIn(cells, 'kind'))) {
      const amounts = amountsIn(cells, columns);
      // With a column for each side, neither total is the net worth.
      totals.push({ row, label, amounts: places.has('owed') && amounts.length > 1 ? [] : amounts });
      return void lines.push({ row, label, isSurelyTotal: true, entries: [] });
    }

    const filled = columns.filter(({ place }) => !NO_VALUE.test(textOf(cells[place])));
    // The head of a second table has words where the amounts belong, and may name another currency.
    if (filled.every(({ place }) => isUsualHeading(textOf(cells[place]), 'value', 'owed'))) {
      takeUnitsFrom(cells, filled);
      if (filled.length === 0 || headingIn(label) || !isUsualHeading(label, 'name'))
        lines.push({ row, label, entries: [] });
      return;
    }
    if (cells.length > roles.length && cells.slice(roles.length).some(Boolean))
      throw new RowProblem(
        'It has more cells than there are headings. A separator inside a name or an amount needs quotation marks around it.',
      );
    const entries = entriesIn(numbered, filled);
    if (entries.length > 0) lines.push({ row, label, entries });
    for (const { column, total } of totalColumns) total.amounts.push(...amountsIn(cells, [column]));
  }

  return { lines, problems, totals, read: (row: NumberedRow) => noting(row.row, () => readRow(row)) };
}
