import { onceFor } from '../once-for';
import type { AssetGroup } from '../register/kinds';
import type { Role } from './columns';
import { headingRowsIn } from './heading-rows';
import { followHeadings, headingIn } from './headings';
import type { Entry, Line } from './lines';
import type { Problem } from './outcome';
import { isPrecise, runningSums, SHORT_SHEET } from './sums';
import { groupNamedBy, isStatistic, totalIn } from './vocabulary';

interface Outline {
  entries: Entry[];
  problems: Problem[];
  skipped: Problem[];
}

const mayBeTotal = (label: string) => Boolean(totalIn(label) ?? headingIn(label)?.isSide);
const doubtfulTotal = (label: string) =>
  `“${label}” sounds like a total, but is not the sum of its neighbors, so it is counted.`;

function totalsAmong(entries: Entry[]): Entry[] {
  const [sums, totals] = [runningSums(), [] as Entry[]];
  for (const entry of entries) {
    const isTelling = entries.length <= SHORT_SHEET && isPrecise(entry);
    const { parts } = sums.partsOf(entry);
    if (mayBeTotal(entry.stated.name) ? parts > 0 : isTelling && parts > 1) totals.push(entry);
    else sums.add(entry);
  }
  return totals;
}

/** With a column for each asset, the totals are columns too, before or after their parts. The last row shows which. */
function acrossColumns(lines: Line[]): Outline {
  const dated = lines.filter(({ entries }) => entries[0]?.date);
  const last = dated.at(-1)?.entries ?? [];
  const totals = new Map(
    [...totalsAmong(last), ...totalsAmong([...last].reverse())].map(({ column, stated }) => [
      column,
      stated.name,
    ]),
  );
  const doubtful = last.filter(({ column, stated }) => !totals.has(column) && totalIn(stated.name));
  return {
    entries: dated.flatMap(({ entries }) => entries.filter(({ column }) => !totals.has(column))),
    problems: [
      ...doubtful.map(({ stated }) => ({ message: doubtfulTotal(stated.name) })),
      ...lines
        .filter(({ entries: [first] }) => first && !first.date)
        .map(({ row }) => ({ row, message: 'Left out. It has no date.' })),
    ],
    skipped: [...totals.values()].map((name) => ({
      message: `“${name}” is the sum of the columns beside it.`,
    })),
  };
}

function downRows(lines: Line[], hasMergedKinds: boolean): Outline {
  const { entries, problems, skipped }: Outline = { entries: [], problems: [], skipped: [] };
  const [headings, sumsOf] = [followHeadings(), onceFor((_column: number) => runningSums())];
  const meaningOf = onceFor((label: string) => ({
    heading: headingIn(label),
    isDoubtful: mayBeTotal(label),
    named: groupNamedBy(label),
    isStatistic: isStatistic(label),
    isRemarked: false,
  }));
  let kindAbove: AssetGroup | undefined;

  const headingRows = headingRowsIn(lines);

  function remarkOn(
    label: string,
    { kindText, isNegative }: Entry,
    section?: AssetGroup,
  ): string | undefined {
    const { named, isDoubtful, heading, isStatistic } = meaningOf(label);
    const isDebtByPlace = section === 'liability' && !headings.isUnderDebts() && !kindText;
    if (isDebtByPlace && (named ? named !== 'liability' : hasMergedKinds && kindAbove))
      return `“${label}” is taken as a debt, from what stands above it.`;
    if (kindAbove === 'liability' && section !== 'liability' && !kindText && !named && !isNegative)
      return `“${label}” has no kind and stands below a debt. It is taken as an asset, so change that if it is owed.`;
    if (isDoubtful && !heading?.group) return doubtfulTotal(label);
    return isStatistic && !kindText ? `“${label}” may be no asset, but it is counted.` : undefined;
  }

  function count({ row, label, entries: found }: Line, first: Entry): void {
    const meaning = meaningOf(label);
    if (first.kindText) kindAbove = meaningOf(first.kindText).named;
    const section = (hasMergedKinds && kindAbove) || headings.group();
    const remark = remarkOn(label, first, section);
    if (remark && !meaning.isRemarked) problems.push({ row, message: remark });
    meaning.isRemarked ||= Boolean(remark);
    for (const entry of found) {
      entry.section = section;
      entries.push(entry);
      sumsOf(entry.column).add(entry);
    }
  }

  /** In any language, a total gives itself away by its amount. */
  function isTotalByAmount({ row, label }: Line, first: Entry, place: number): boolean {
    const { isDoubtful, named } = meaningOf(label);
    if (isDoubtful || !first.stated.name) return sumsOf(first.column).partsOf(first).parts > 0;
    if (lines.length > SHORT_SHEET) return false;
    const { parts, isAll } = sumsOf(first.column).partsOf(first);
    if (parts < 2) return false;
    const isClosing = isAll && !lines.slice(place + 1).some((line) => line.entries[0] || line.isSurelyTotal);
    const isTotal = isPrecise(first) || (isClosing && parts > 2 && !named);
    if (isTotal || (isClosing && !named))
      problems.push({
        row,
        message: `“${label}” is as much as the ${parts} rows above it together. ${isTotal ? 'It is left out as their total.' : 'It is counted, so leave it out if it is their total.'}`,
      });
    return isTotal;
  }

  lines.forEach((line, place) => {
    const { row, label } = line;
    const first = line.entries[0];
    const heading = headingRows.headings.get(line);
    if (!label) {
      if (lines[place - 1]?.entries.length) headings.endCategory();
      return;
    }
    if (headingRows.doubtful.has(line))
      problems.push({
        row,
        message: `“${label}” is as much as the next rows together. It is counted, so leave it out if it is their total.`,
      });
    if (line.isSurelyTotal || (first && !heading && isTotalByAmount(line, first, place))) {
      skipped.push({ row, message: `“${label}” is a total.` });
      headings.close(label);
      kindAbove = undefined;
    } else if (heading) {
      skipped.push({ row, message: `“${label}” is a heading.` });
      headings.open(heading);
      kindAbove = undefined;
    } else if (!first) {
      // "Crypto" below a list of cards is no card.
      const { named } = meaningOf(label);
      if (named && named !== 'liability') headings.endCategory();
      const after = headings.group() === 'liability' ? ' The rows below it still count as debts.' : '';
      problems.push({ row, message: `Left out. “${label}” has no value.${after}` });
    } else if (!first.stated.name) problems.push({ row, message: 'Left out. It has a value and no name.' });
    else count(line, first);
  });
  return { entries, problems, skipped };
}

/** Tells assets from the headings and totals among them. */
export function outlineOf(lines: Line[], roles: Role[]): Outline {
  if (roles.includes('asset')) return acrossColumns(lines);
  // A kind to the left of the names is often written once, or merged, for several rows.
  return downRows(lines, roles.includes('kind') && roles.indexOf('kind') < roles.indexOf('name'));
}
