import { withWesternDigits } from '../text/digits';
import { type Cell, type NumberedRow, textOf } from './cells';
import { areMostly } from './column-contents';
import { monthCalled } from './dates';
import { HEADER_WITHIN, SAMPLE_ROWS } from './header';
import { checkSheetSize } from './sheet-size';
import { wordsOf } from './vocabulary';

const YEAR = /^(year|yr|jahr|annee|ano|anno|jaar|ar|rok|vuosi|年)$/;
const MONTH = /^(month|monat|mois|mes|mese|maand|manad|maned|miesiac|kuukausi|月)$/;
const DAY = /^(day|tag|jour|dia|giorno|dag|dzien|paiva|日)$/;
const QUARTER = /^(quarter|qtr|quartal|trimestre|kwartaal|kvartal)$/;

const placeOf = (heading: RegExp, cells: Cell[]) =>
  cells.findIndex((cell) => heading.test(wordsOf(textOf(cell))));

const numberOf = (cell: Cell | undefined) => Number(withWesternDigits(textOf(cell)));

/** Zero if it is none. */
function yearIn(cell: Cell | undefined): number {
  const [, century = '20', year] = /^(19|20)?(\d\d)$/.exec(String(numberOf(cell))) ?? [];
  return year ? Number(century + year) : 0;
}

/** "Year, Month, Day". The date takes the month's place. A year is often written once, beside its first month. */
function joined(header: NumberedRow, body: NumberedRow[]): NumberedRow[] | undefined {
  const [year = -1, month = -1, day = -1, quarter = -1] = [YEAR, MONTH, DAY, QUARTER].map((heading) =>
    placeOf(heading, header.cells),
  );
  const part = month < 0 ? quarter : month;
  if (part < 0) return undefined;
  const monthIn = (text: string) =>
    month < 0 ? 3 * numberOf(text.replace(/^[qt]/i, '')) : (monthCalled(text) ?? numberOf(text));
  const withDate = ({ row, cells }: NumberedRow, date: string) => ({
    row,
    cells: cells.map((cell, place) => (place === part ? date : place === year || place === day ? '' : cell)),
  });

  let above = { year: 0, month: 0 };
  const dated = body.map((row) => {
    const { cells } = row;
    const number = monthIn(textOf(cells[part]));
    if (!Number.isInteger(number) || number < 1 || number > 12) return row;
    // After December, the year above no longer holds.
    const isSameYear = !cells[year] && Math.abs(number - above.month) <= 6;
    above = { year: isSameYear ? above.year : yearIn(cells[year]), month: number };
    const days = cells[day] ? [numberOf(cells[day]) || textOf(cells[day])] : [];
    return above.year ? withDate(row, [above.year, number, ...days].join('-')) : row;
  });
  return dated.some((row, place) => row !== body[place]) ? [withDate(header, 'Month'), ...dated] : undefined;
}

/** "Account, Year, Jan, Feb, Mar" becomes a row for each account and month. */
function unfolded(header: NumberedRow, body: NumberedRow[]): NumberedRow[] | undefined {
  const year = placeOf(YEAR, header.cells);
  const months = header.cells.map((cell) => monthCalled(textOf(cell)));
  const count = months.filter(Boolean).length;
  if (count < 3) return undefined;
  checkSheetSize(count * body.length, months.length);
  const rest = (cells: Cell[]) => cells.filter((_, place) => place !== year && !months[place]);
  const rowsOf = (month: number, place: number) =>
    body
      // Headings and blank rows stay, and a month that is not filled in goes.
      .filter(({ cells }) => cells[place] || !cells[year])
      .map(({ row, cells }) => ({
        row,
        cells: [
          cells[place] ? `${yearIn(cells[year]) || textOf(cells[year])}-${month}` : '',
          cells[place] ?? '',
          ...rest(cells),
        ],
      }));
  return [
    { row: header.row, cells: ['Month', 'Value', ...rest(header.cells)] },
    ...months.flatMap((month, place) => (month ? rowsOf(month, place) : [])),
  ];
}

/** Where the year has a column of its own, gives each value its whole date. */
export function withWholeDates(rows: NumberedRow[]): NumberedRow[] {
  const index = rows.slice(0, HEADER_WITHIN).findIndex(({ cells }) => placeOf(YEAR, cells) >= 0);
  const header = rows[index];
  if (!header) return rows;
  const body = rows.slice(index + 1);
  const year = placeOf(YEAR, header.cells);
  // To the right of the months, "Year" may be their sum.
  const years = body.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[year] ?? '');
  const table =
    areMostly(years, (cell) => yearIn(cell) > 0) && (joined(header, body) ?? unfolded(header, body));
  return table ? [...rows.slice(0, index), ...table] : rows;
}
