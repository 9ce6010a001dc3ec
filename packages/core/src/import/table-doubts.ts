import { textOf } from './cells';
import type { Problem } from './outcome';
import type { Table } from './table';
import { isUsualHeading } from './usual-headings';
import { isStatistic, totalIn } from './vocabulary';

/** What was decided about the table as a whole, and could have been meant otherwise. */
export function doubtsAbout({ header: { cells, row }, roles, unit }: Table): Problem[] {
  const headings = cells.map(textOf);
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
  return [
    unit && { row: unit.row, message: `“${unit.title}” is taken to apply to the amounts below.` },
    month && { row, message: `“${month}” is taken as a month and a year. If it is a day, add the year.` },
    rival && { row, message: `The values are taken from “${value}”, and not from “${rival}”.` },
    ...statistics.map((text) => ({
      row,
      message: `“${text}” is not taken as an asset. If it is one, say so under Columns.`,
    })),
  ].flatMap((doubt) => doubt || []);
}
