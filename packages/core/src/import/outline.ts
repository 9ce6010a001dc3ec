import { onceFor } from '../once-for';
import type { AssetGroup } from '../register/kinds';
import type { Role } from './columns';
import { headingRowsIn } from './heading-rows';
import { followHeadings, headingIn } from './headings';
import type { Entry, Line } from './lines';
import type { Problem } from './outcome';
import { runningSums } from './sums';
import { groupNamedBy, totalIn } from './vocabulary';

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
    if (mayBeTotal(entry.stated.name) && sums.endIn(entry)) totals.push(entry);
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
    isRemarked: false,
  }));
  let kindAbove: AssetGroup | undefined;

  const headingRows = headingRowsIn(lines);

  function count({ row, label, entries: found }: Line, first: Entry): void {
    const meaning = meaningOf(label);
    if (first.kindText && hasMergedKinds) kindAbove = groupNamedBy(first.kindText);
    const section = kindAbove ?? headings.group();
    const isDebtByPlace = section === 'liability' && !headings.isUnderDebts() && !first.kindText;
    const remark =
      isDebtByPlace && (meaning.named ?? (kindAbove ? 'other' : section)) !== 'liability'
        ? `“${label}” is taken as a debt, from what stands above it.`
        : meaning.isDoubtful && !meaning.heading?.group && doubtfulTotal(label);
    if (remark && !meaning.isRemarked) problems.push({ row, message: remark });
    meaning.isRemarked ||= Boolean(remark);
    for (const entry of found) {
      entry.section = section;
      entries.push(entry);
      sumsOf(entry.column).add(entry);
    }
  }

  for (const [place, line] of lines.entries()) {
    const { row, label } = line;
    const [[first], { isDoubtful, named }, heading] = [
      line.entries,
      meaningOf(label),
      headingRows.headings.get(line),
    ];
    if (!label) {
      if (lines[place - 1]?.entries.length) headings.endCategory();
      continue;
    }
    if (headingRows.doubtful.has(line))
      problems.push({
        row,
        message: `“${label}” is as much as the next rows together. It is counted, so take it out if it is their total.`,
      });
    if (
      line.isSurelyTotal ||
      (first && !heading && (isDoubtful || !first.stated.name) && sumsOf(first.column).endIn(first))
    ) {
      skipped.push({ row, message: `“${label}” is a total.` });
      headings.close(label);
      kindAbove = undefined;
    } else if (heading) {
      skipped.push({ row, message: `“${label}” is a heading.` });
      headings.open(heading);
      kindAbove = undefined;
    } else if (!first) {
      // "Crypto" below a list of cards is no card.
      if (named && named !== 'liability') headings.endCategory();
      const after = headings.group() === 'liability' ? ' The rows below it still count as debts.' : '';
      problems.push({ row, message: `Left out. “${label}” has no value.${after}` });
    } else if (!first.stated.name) problems.push({ row, message: 'Left out. It has a value and no name.' });
    else count(line, first);
  }
  return { entries, problems, skipped };
}

/** Tells assets from the headings and totals among them. */
export function outlineOf(lines: Line[], roles: Role[]): Outline {
  if (roles.includes('asset')) return acrossColumns(lines);
  // A kind to the left of the names is often written once, or merged, for several rows.
  return downRows(lines, roles.includes('kind') && roles.indexOf('kind') < roles.indexOf('name'));
}
