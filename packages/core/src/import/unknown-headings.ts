import { isCurrency } from '../money/currencies';
import { isAmount } from './amounts';
import { type Cell, textOf } from './cells';
import { areMostly, areRowNumbers, likeliestNames } from './column-contents';
import { hasAmounts, type Role } from './columns';
import { namesCurrency } from './currencies';
import { isPlainlyDate, readDate } from './dates';
import { bareWordsOf, headsSomethingElse } from './usual-headings';
import { groupNamedBy } from './vocabulary';

interface Column {
  role: Role;
  heading: string;
  cells(): Cell[];
}

const holding = (columns: Column[], fits: (cell: Cell) => boolean) =>
  columns.filter(({ heading, cells }) => !headsSomethingElse(heading) && areMostly(cells(), fits));

/** Of several, such as "Jack, Mia, Total", the total. */
function amountsAmong(columns: Column[], today: string): Column[] {
  const found = holding(columns, (cell) => isAmount(cell) && !isPlainlyDate(cell, today)).filter(
    ({ cells }) => !areRowNumbers(cells()),
  );
  return found.length > 1 ? found.filter(({ heading }) => bareWordsOf(heading) === 'total') : found;
}

/** An owner called Bob and the country FR spell currencies too, so one cell must leave no doubt. */
function currenciesAmong(columns: Column[]): Column[] {
  const isPlain = (text: string) => /\p{Sc}/u.test(text) || (isCurrency(text) && !/BOB|RON|ALL/.test(text));
  return holding(columns, (cell) => namesCurrency(textOf(cell))).filter(({ cells }) =>
    cells().map(textOf).some(isPlain),
  );
}

function pastDatesAmong(columns: Column[], today: string): Column[] {
  const isAhead = (cell: Cell) => (readDate(cell, { today, dateOrder: 'dmy' }) ?? today) > today;
  return holding(columns, (cell) => isPlainlyDate(cell, today)).filter(({ cells }) => !cells().some(isAhead));
}

/** One word, since a note may mention a loan too. */
const isKindOfDebt = (cell: Cell) =>
  !textOf(cell).includes(' ') && groupNamedBy(textOf(cell)) === 'liability';

/** Where no heading that we know claims a role, it goes to the only column whose cells fit it. */
export function rolesByContents(header: Cell[], known: Role[], body: Cell[][], today: string): Role[] {
  const columns = known.map((role, place) => ({
    role,
    heading: textOf(header[place]),
    cells: () => body.map((row) => row[place] ?? ''),
  }));
  const all = (wanted: Role) => columns.filter(({ role }) => role === wanted);
  function give(role: Role, fitting: (unused: Column[]) => (Column | undefined)[]): void {
    const [only, rival] = all(role)[0] ? [] : fitting(all('ignored'));
    if (only && !rival) only.role = role;
  }

  give('currency', currenciesAmong);
  if (!known.some(hasAmounts)) {
    give('value', (unused) => amountsAmong(unused, today));
    give('date', (unused) => pastDatesAmong(unused, today));
    give('name', (unused) => [likeliestNames(unused, ['ignored'])]);
    give('kind', (unused) => unused.filter(({ cells }) => cells().some(isKindOfDebt)));
  }
  return columns.map(({ role }) => role);
}
