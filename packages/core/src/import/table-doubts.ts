import { textOf } from './cells';
import { areMostly } from './column-contents';
import { roleNames } from './columns';
import { isPlainlyDate } from './dates';
import { SAMPLE_ROWS } from './header';
import type { Problem } from './outcome';
import type { Table } from './table';
import { headsSomethingElse, isUsualHeading } from './usual-headings';
import { isStatistic, totalIn } from './vocabulary';

const nameOf = ({ header }: Table, place: number) =>
  header.cells[place] ? `“${textOf(header.cells[place])}”` : `column ${place + 1}`;

function inferredRoles(table: Table): string | undefined {
  const { roles, inferred } = table;
  if (inferred.length === 0) return undefined;
  const taken = inferred.map(
    (place) => `${nameOf(table, place)} as the ${roleNames[roles[place] ?? 'ignored'].toLowerCase()}`,
  );
  const debts = inferred.includes(roles.indexOf('value')) ? ' Check that each debt is shown as one.' : '';
  return `Going by the cells, we took ${taken.join(', ')}.${debts}`;
}

function unusedDates(table: Table, today: string): string | undefined {
  const { header, roles, body, asOf } = table;
  if (asOf || roles.includes('date') || roles.includes('period')) return undefined;
  const sample = body.slice(0, SAMPLE_ROWS);
  const unused = roles.findIndex(
    (role, place) =>
      role === 'ignored' &&
      !headsSomethingElse(textOf(header.cells[place])) &&
      areMostly(
        sample.map(({ cells }) => cells[place] ?? ''),
        (cell) => isPlainlyDate(cell, today),
      ),
  );
  return unused < 0
    ? undefined
    : `The values are dated today. If ${nameOf(table, unused)} holds their dates, say so under Columns.`;
}

/** What was decided about the table as a whole, and could have been meant otherwise. */
export function doubtsAbout(table: Table, today: string): Problem[] {
  const { header, roles, unit, scaleTitle, asOf } = table;
  const headings = header.cells.map(textOf);
  const month = headings.find(
    (text, place) => roles[place] === 'period' && /^\p{L}+ ([01]\d|3[01])$/u.test(text),
  );
  const unused = headings.filter((_, place) => roles[place] === 'ignored');
  const value = headings[roles.indexOf('value')];
  // Kubera's heading leaves no doubt, and nor does a price beside an amount.
  const rival =
    value &&
    !/asset currency|price/i.test(headings.join()) &&
    unused.find((text) => isUsualHeading(text, 'value'));
  const statistics = roles.includes('asset')
    ? unused.filter((text) => isStatistic(text) && !totalIn(text) && !/change|%/i.test(text))
    : [];
  const aboutHeadings = [
    inferredRoles(table),
    unusedDates(table, today),
    scaleTitle &&
      !unit?.scale &&
      `“${scaleTitle.title}” is not applied to the amounts. To scale them, use a heading such as “Value (thousands)”.`,
    month && `“${month}” is taken as a month and a year. If it is a day, add the year.`,
    rival && `The values are taken from “${value}”, and not from “${rival}”.`,
    ...statistics.map((text) => `“${text}” is not taken as an asset. If it is one, say so under Columns.`),
  ];
  const titles = new Map([unit, asOf].flatMap((found) => (found ? [[found.row, found.title]] : [])));
  return [
    ...[...titles].map(([row, title]) => ({
      row,
      message: `“${title}” is taken to apply to the amounts below.`,
    })),
    ...aboutHeadings.flatMap((message) => (message ? { row: header.row, message } : [])),
  ];
}
