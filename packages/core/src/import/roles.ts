import { isAmount } from './amounts';
import { type Cell, textOf } from './cells';
import {
  areAllocation,
  areAmounts,
  areMostly,
  arePercentages,
  areSides,
  holdNumbers,
  isName,
  likeliestNames,
  showCurrencies,
} from './column-contents';
import { hasAmounts, type Role } from './columns';
import { isPlainlyDate, monthCalled, readDate } from './dates';
import { unitInHeading } from './units';
import { bareWordsOf, isUsualHeading, usualHeadings } from './usual-headings';
import { isStatistic, saysClosed, totalIn, wordsOf } from './vocabulary';

interface Column {
  heading: string;
  words: string;
  role: Role;
  /** The first few below the heading. */
  cells(): Cell[];
}

const firstWith = (role: Role, columns: Column[]) => columns.find((column) => column.role === role);

/** Beside a price, an amount or a share is a number of units, and the total is the value. */
const besidePrice: Record<string, string> = { amount: '', share: '', total: 'value' };

/** "Assets" may stand above names or amounts, and "My share" above amounts or percentages. */
function fits(role: Role, { words, cells }: Column, columns: Column[]): boolean {
  const headed = (wanted: Role) => columns.filter(({ heading }) => isUsualHeading(heading, wanted));
  // A local amount is of no use unless something names its currency.
  if (words.startsWith('local ')) return showCurrencies(cells()) || headed('currency').length > 0;
  // With no share to apply to the full value, a value beside it is the owner's part.
  if (/^(full|whole) value$/.test(words)) return headed('share').length > 0 || headed('value').length === 1;
  if (role === 'owed' || words === 'assets') return areAmounts(cells());
  if (words === 'asset') return areMostly(cells(), isAmount) === (role === 'value');
  if (/^((my|our) share|owned)$/.test(words)) return arePercentages(cells()) === (role === 'share');
  return words !== 'status' || cells().some((cell) => saysClosed(textOf(cell)));
}

function giveUsualRoles(columns: Column[]): void {
  const hasPrice = columns.some(({ words }) => /^(unit |share )?price|^kurs$/.test(words));
  const forms = columns.map(({ heading, words }) =>
    [words, bareWordsOf(heading)].map((words) => (hasPrice ? (besidePrice[words] ?? words) : words)),
  );
  /** In "Balance, Currency, Value" the first is in the row's currency, and the last is converted. */
  const isConvertedInto = (value: Column, own: Column) =>
    value.words === 'value' &&
    columns
      .slice(columns.indexOf(own), columns.indexOf(value))
      .some(({ words }) => /^(currency|ccy|fx|(fx |exchange )?rate)$/.test(words));

  for (const [role, headings] of usualHeadings) {
    const [first, ...others] = headings.flatMap((heading) =>
      columns.filter(
        (column, place) =>
          column.role === 'ignored' && forms[place]?.includes(heading) && fits(role, column, columns),
      ),
    );
    if (first) (others.find((other) => isConvertedInto(first, other)) ?? first).role = role;
  }
}

/** "Exported, 2026-12-31" is a title, and "Savings, 2000, 2050" an asset. */
const isRunOfPeriods = ([first, second]: Column[]) =>
  first && second && !(Math.abs(Number(first.heading) - Number(second.heading)) > 1);

/** In a sheet with a row for each date. */
function roleBesideDates({ role, heading, cells }: Column): Role {
  if (['date', 'currency', 'notes'].includes(role)) return role;
  const isDerived = role === 'period' || totalIn(heading) === 'surely' || isStatistic(heading);
  return heading && !isDerived && holdNumbers(cells()) ? 'asset' : 'ignored';
}

/** Under an empty corner or a heading that we do not know: the first column, if only numbers stand beside its dates. */
function leadingDates(columns: Column[], body: Cell[][], today: string): Column | undefined {
  const top = body.find((row) => row.some(Boolean)) ?? [];
  const place = top.findIndex(Boolean);
  return isPlainlyDate(top[place] ?? '', today) && !top.slice(place + 1).some(isName)
    ? columns[place]
    : undefined;
}

/** The roles in a sheet with a column for each asset, if this is one. */
function rolesBesideDates(columns: Column[], today: string): Role[] | undefined {
  const dates = firstWith('date', columns)?.cells() ?? [];
  if (!dates.some((cell) => readDate(cell, { today, dateOrder: 'dmy' }) ?? monthCalled(textOf(cell))))
    return undefined;
  const roles = columns.map(roleBesideDates);
  const namesEachRow = ({ role, heading, cells }: Column) =>
    role === 'ignored' &&
    !isUsualHeading(heading, 'date') &&
    !isStatistic(heading) &&
    cells().every((cell, row) => !dates[row] || isName(cell));
  const isList = roles.filter((role) => role === 'asset').length === 1 && columns.some(namesEachRow);
  return isList ? undefined : roles;
}

function unheadedNames(columns: Column[]): Column | undefined {
  const periods = columns.filter(({ role }) => role === 'period');
  const describing: Role[] = ['ignored', 'kind', 'institution', 'location'];
  if (isRunOfPeriods(periods)) return likeliestNames(columns, [...describing, 'date']);
  if (firstWith('value', columns) ?? firstWith('owed', columns))
    return likeliestNames(columns, [...describing, 'isLiability']);
  const corners = columns.filter(({ words }) => /^(assets)?$/.test(words));
  return periods[0] && likeliestNames(corners, ['ignored']);
}

/** "Balance (CAD), Balance (USD)": each holds its own money, or one is all of it converted. */
function valuesAmong(columns: Column[], value: Column, body: Cell[][]): Column[] {
  const alike = columns.filter(
    (column) =>
      column === value ||
      (column.role === 'ignored' &&
        bareWordsOf(column.heading) === bareWordsOf(value.heading) &&
        unitInHeading(column.heading, '').currency),
  );
  if (alike.length === 1) return alike;
  const filledByRow = body
    .filter((cells) => !cells.some((cell) => totalIn(textOf(cell)) === 'surely'))
    .map((cells) => alike.filter((column) => /[1-9]/.test(textOf(cells[columns.indexOf(column)]))))
    .filter((filled) => filled.length > 0);
  const rowsIn = (column: Column) => filledByRow.filter((filled) => filled.includes(column)).length;
  const fullest = alike.reduce((best, column) => (rowsIn(column) > rowsIn(best) ? column : best), value);
  const twice = filledByRow.filter((filled) => filled.length > 1).length;
  const isConverted = twice > 0 && (rowsIn(fullest) === filledByRow.length || twice > filledByRow.length / 2);
  return isConverted ? [fullest] : alike;
}

/** What each column would be for, if this row held the headings. */
export function rolesOf(header: Cell[], body: Cell[][], today: string): Role[] {
  const isPeriod = (cell: Cell) => readDate(cell, { today, dateOrder: 'dmy', isHeading: true });
  const isData = header.some((cell) => isAmount(cell) && !isPeriod(cell));
  const columns = header.map(
    (cell, place): Column => ({
      heading: textOf(cell),
      words: wordsOf(textOf(cell)),
      role: !isData && isPeriod(cell) ? 'period' : 'ignored',
      cells: () => body.map((row) => row[place] ?? ''),
    }),
  );
  function fill(role: Role, find: () => Column | undefined): void {
    const column = firstWith(role, columns) ?? find();
    if (column) column.role = role;
  }
  giveUsualRoles(columns);

  const [value, share] = [firstWith('value', columns), firstWith('share', columns)];
  if (!firstWith('name', columns) && (!value || /^(assets?|total value)$/.test(value.words))) {
    if (!isData) fill('date', () => leadingDates(columns, body, today));
    const roles = rolesBesideDates(columns, today);
    if (roles) return roles;
  }

  fill('isLiability', () =>
    columns.find(({ role, heading, cells }) => role === 'ignored' && heading && areSides(cells())),
  );
  fill('name', () => unheadedNames(columns));
  if (value) {
    value.role = 'ignored';
    for (const column of valuesAmong(columns, value, body)) column.role = 'value';
  }
  if (
    share?.words.startsWith('share') &&
    columns.some(({ role, cells }) => hasAmounts(role) && areAllocation(share.cells(), cells()))
  )
    share.role = 'ignored';
  return columns.map(({ role }) => role);
}
