import type { CalendarDate } from '../dates/calendar-date';
import { isAmount } from './amounts';
import { withYears } from './bare-months';
import { type Cell, type NumberedRow, type Sheet, textOf } from './cells';
import { isUsable, type Role } from './columns';
import { findHeader, SAMPLE_ROWS } from './header';
import { headingIn, headsDebts } from './headings';
import type { Choices, Question } from './outcome';
import { stacked } from './side-by-side';
import { withWholeDates } from './split-dates';
import { dateAbove, scaleMentionedAbove, type Titled, unitAbove } from './titles';
import type { Unit } from './units';
import { rolesByContents } from './unknown-headings';

export interface Table {
  header: NumberedRow;
  roles: Role[];
  /** The places of the columns that have their role from their cells, and not from a heading or the owner. */
  inferred: number[];
  body: NumberedRow[];
  unit?: Titled<Unit>;
  /** A title that speaks of thousands or millions, whether or not that could be read. */
  scaleTitle?: Titled<unknown>;
  /** Only where the table has no dates of its own. */
  asOf?: Titled<{ date: CalendarDate }>;
  /** The sheet's name, a title or the heading of the names, where it says that debts follow. */
  debtTitles: { row: number; label: string }[];
  /** By place, where each asset has a column. */
  debtColumns: boolean[];
}

/** A word above the headings, often in a merged cell, holds for the columns up to the next such word. */
function debtColumnsUnder(above: Cell[], roles: Role[]): boolean[] {
  let isOwed = false;
  return roles.map((role, place) => {
    if (above[place]) isOwed = headsDebts(textOf(above[place]));
    return isOwed && role === 'asset';
  });
}

/** A role that only one column can have moves to the one that the owner chose. */
function corrected(roles: Role[], chosen: Record<number, Role> = {}): Role[] {
  const moved: Role[] = Object.values(chosen).filter((role) => role !== 'period' && role !== 'asset');
  return roles.map((role, place) => chosen[place] ?? (moved.includes(role) ? 'ignored' : role));
}

function headerIn(sheet: Sheet, choices: Choices) {
  const searched = (rows: NumberedRow[]) => ({
    rows,
    ...findHeader(
      rows.map(({ cells }) => cells),
      choices.today,
    ),
  });
  const found = searched(
    withWholeDates(stacked(sheet.rows.map((cells, index) => ({ cells, row: index + 1 })))),
  );
  // Jan and Marc may have a column each.
  if (found.roles.includes('value') || found.roles.includes('asset')) return found;
  const dated = withYears(found.rows, sheet.name, choices);
  return 'answers' in dated ? dated : dated === found.rows ? found : searched(dated);
}

/** Finds the table in a sheet, and what the rows above it say about it. */
export function tableIn(sheet: Sheet, choices: Choices): Table | Question {
  const found = headerIn(sheet, choices);
  if ('answers' in found) return found;
  const { rows } = found;
  const first = rows[found.index] ?? { cells: [], row: 1 };
  const hasHeadings = isUsable(found.roles) || !first.cells.some(isAmount);
  const header = hasHeadings ? first : { row: first.row, cells: first.cells.map(() => '') };
  const body = rows.slice(found.index + Number(hasHeadings));
  const sample = body.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const roles = corrected(rolesByContents(header.cells, found.roles, sample, choices.today), choices.roles);
  const inferred = [...roles.keys()].filter(
    (place) => found.roles[place] === 'ignored' && roles[place] !== 'ignored' && !choices.roles?.[place],
  );

  const titles = rows.slice(0, found.index);
  const debtTitles = [{ row: 1, cells: [sheet.name] }, ...titles]
    .map(({ row, cells }) => ({ row, label: textOf(cells.find(Boolean)) }))
    .filter(({ label }) => headingIn(label)?.group === 'liability');
  if (headsDebts(textOf(header.cells[roles.indexOf('name')])))
    debtTitles.push({ row: header.row, label: 'Debts' });
  return {
    header,
    roles,
    inferred,
    body,
    unit: unitAbove(titles, choices),
    scaleTitle: scaleMentionedAbove(titles),
    asOf: roles.includes('date') || roles.includes('period') ? undefined : dateAbove(titles, choices),
    debtTitles,
    debtColumns: debtColumnsUnder(titles.at(-1)?.cells ?? [sheet.name], roles),
  };
}
