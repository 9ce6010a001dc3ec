import { isAmount } from './amounts';
import { type Cell, textOf } from './cells';
import {
  areAllocation,
  areAmounts,
  arePercentages,
  areSides,
  countNames,
  holdNumbers,
} from './column-contents';
import { hasAmounts, type Role } from './columns';
import { monthCalled, readDate } from './dates';
import { bareWordsOf, usualHeadings } from './usual-headings';
import { isStatistic, saysClosed, totalIn, wordsOf } from './vocabulary';

interface Column {
  heading: string;
  words: string;
  role: Role;
  /** The first few below the heading. */
  cells(): Cell[];
}

/** Beside a price, an amount or a share is a number of units, and the total is the value. */
const besidePrice: Record<string, string> = { amount: '', share: '', total: 'value' };

/** "Assets" may stand above names or amounts, and "My share" above amounts or percentages. */
function fits(role: Role, { words, cells }: Column): boolean {
  if (role === 'owed' || words === 'assets') return areAmounts(cells());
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
        (column, place) => column.role === 'ignored' && forms[place]?.includes(heading) && fits(role, column),
      ),
    );
    if (first) (others.find((other) => isConvertedInto(first, other)) ?? first).role = role;
  }
}

/** Under an empty corner or a heading that we do not know: the column with the most different words. */
function likeliestNames(columns: Column[], among: Role[]): Column | undefined {
  return among
    .flatMap((role) => columns.filter((column) => column.role === role))
    .map((column) => ({ column, names: countNames(column.cells()) }))
    .filter(({ names }) => names > 0)
    .sort((a, b) => b.names - a.names)[0]?.column;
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

/** What each column would be for, if this row held the headings. */
export function rolesOf(header: Cell[], body: Cell[][], today: string): Role[] {
  const isDate = (cell: Cell, isHeading = false) => readDate(cell, { today, dateOrder: 'dmy', isHeading });
  const isData = header.some((cell) => isAmount(cell) && !isDate(cell, true));
  const columns = header.map(
    (cell, place): Column => ({
      heading: textOf(cell),
      words: wordsOf(textOf(cell)),
      role: !isData && isDate(cell, true) ? 'period' : 'ignored',
      cells: () => body.map((row) => row[place] ?? ''),
    }),
  );
  const all = (role: Role) => columns.filter((column) => column.role === role);
  const give = (role: Role, column: Column | undefined) => column && Object.assign(column, { role });
  giveUsualRoles(columns);

  const [[name], [value], [share]] = [all('name'), all('value'), all('share')];
  if (!name && (!value || /^(assets|total value)$/.test(value.words))) {
    const below = body.find((row) => row.some(Boolean)) ?? [];
    const corner = below.find(Boolean) ?? '';
    if (
      !all('date')[0] &&
      !isData &&
      !isAmount(corner) &&
      isDate(corner) &&
      countNames(below.filter((cell) => cell !== corner)) === 0
    )
      give('date', columns[below.indexOf(corner)]);
    if (
      all('date')[0]
        ?.cells()
        .some((cell) => isDate(cell) ?? monthCalled(textOf(cell)))
    )
      return columns.map(roleBesideDates);
  }

  if (!all('isLiability')[0])
    give(
      'isLiability',
      all('ignored').find(({ heading, cells }) => heading && areSides(cells())),
    );
  if (!name && isRunOfPeriods(all('period')))
    give('name', likeliestNames(columns, ['ignored', 'kind', 'institution', 'location', 'date']));
  else if (!name && (value || all('owed')[0]))
    give('name', likeliestNames(columns, ['ignored', 'kind', 'institution', 'location', 'isLiability']));
  else if (!name && all('period')[0])
    give(
      'name',
      likeliestNames(
        columns.filter(({ words }) => /^(assets)?$/.test(words)),
        ['ignored'],
      ),
    );
  if (
    share?.words.startsWith('share') &&
    columns.some(({ role, cells }) => hasAmounts(role) && areAllocation(share.cells(), cells()))
  )
    give('ignored', share);
  return columns.map(({ role }) => role);
}
