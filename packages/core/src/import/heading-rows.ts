import { onceFor } from '../once-for';
import { type Heading, headingIn } from './headings';
import type { Entry, Line } from './lines';
import { countAddingUpTo, isPrecise, SHORT_SHEET } from './sums';
import { groupNamedBy, totalIn } from './vocabulary';

/** Which rows are headings, and which only might be: one row that equals the next few is as likely chance. */
export function headingRowsIn(lines: Line[]): { headings: Map<Line, Heading>; doubtful: Set<Line> } {
  const headingOf = onceFor(headingIn);

  function* below(place: number, { column }: Entry): Generator<Entry> {
    for (const { label, entries } of lines.slice(place + 1, place + SHORT_SHEET))
      if (!headingOf(label)?.isSide && !totalIn(label))
        yield* entries.filter((entry) => entry.column === column);
  }

  const found: { line: Line; heading: Heading; place: number }[] = [];
  const isShort = lines.length <= SHORT_SHEET;
  lines.forEach((line, place) => {
    const first = line.entries[0];
    // In a history, every day has a row called "Savings".
    if (line.isSurelyTotal || (first?.date && !isShort)) return;
    const heading = headingOf(line.label) ?? (isShort && first && isPrecise(first) && { isSide: false });
    if (heading && (!first || countAddingUpTo(first, below(place, first)) > (heading.isSide ? 0 : 1)))
      found.push({ line, heading, place });
  });

  const summed = found.flatMap(({ line, heading }) => (!heading.isSide && line.entries[0] ? [line] : []));
  const doubtful = new Set(
    summed.length === 1 ? summed.filter(({ entries }) => !entries.some(isPrecise)) : [],
  );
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
