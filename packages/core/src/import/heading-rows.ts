import { onceFor } from '../once-for';
import { type Heading, headingIn } from './headings';
import type { Entry, Line } from './lines';
import { countAddingUpTo } from './sums';
import { groupNamedBy, totalIn } from './vocabulary';

const MAX_UNDER_A_HEADING = 200;

/** Which rows are headings, and which only might be: one row that equals the next few is as likely chance. */
export function headingRowsIn(lines: Line[]): { headings: Map<Line, Heading>; doubtful: Set<Line> } {
  const headingOf = onceFor(headingIn);

  function* below(place: number, { column }: Entry): Generator<Entry> {
    for (const { label, entries } of lines.slice(place + 1, place + MAX_UNDER_A_HEADING))
      if (!headingOf(label)?.isSide && !totalIn(label))
        yield* entries.filter((entry) => entry.column === column);
  }

  const found = lines.flatMap((line, place) => {
    const [heading, [first]] = [!line.isSurelyTotal && headingOf(line.label), line.entries];
    // In a history, every day has a row called "Savings".
    if (!heading || (first?.date && lines.length > MAX_UNDER_A_HEADING)) return [];
    return !first || countAddingUpTo(first, below(place, first)) > (heading.isSide ? 0 : 1)
      ? [{ line, heading, place }]
      : [];
  });

  const summed = found.filter(({ line, heading }) => !heading.isSide && line.entries.length > 0);
  const doubtful = new Set(summed.length === 1 ? summed.map(({ line }) => line) : []);
  // In a list with no other heading, "Student loans" above "House" is a loan that was paid off.
  const isPaidOff = ({ heading, place }: (typeof found)[number]) =>
    found.length === 1 &&
    place > 0 &&
    !heading.isSide &&
    heading.group === 'liability' &&
    (groupNamedBy(lines[place + 1]?.label ?? '') ?? 'liability') !== 'liability';

  return {
    headings: new Map(
      found
        .filter((one) => !doubtful.has(one.line) && !isPaidOff(one))
        .map(({ line, heading }) => [line, heading]),
    ),
    doubtful,
  };
}
