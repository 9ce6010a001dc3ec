import { isAmount } from './amounts';
import { type NumberedRow, textOf } from './cells';
import { HEADER_WITHIN } from './header';
import { headingIn, headsDebts } from './headings';
import { isUsualHeading } from './usual-headings';

/** A balance sheet has its assets on the left and its debts on the right. This puts the right-hand table below. */
export function stacked(rows: NumberedRow[]): NumberedRow[] {
  for (const [place, { cells, row }] of rows.slice(0, HEADER_WITHIN).entries()) {
    const texts = cells.map(textOf);
    const sample = (column: number) =>
      rows.slice(place + 1, place + 5).flatMap(({ cells }) => cells[column] || []);
    const holdsNames = (column: number) =>
      sample(column).some((cell) => /^(?!(yes|no|true|false)$)\p{L}{2}/iu.test(textOf(cell))) &&
      !sample(column).some(isAmount);

    const left = texts.findIndex(
      (text) =>
        /^\D+$/.test(text) && !headsDebts(text) && (headingIn(text)?.isSide || isUsualHeading(text, 'name')),
    );
    const right =
      left < 0
        ? -1
        : texts.findIndex(
            (text, at) =>
              at > left + 1 &&
              (text === texts[left] || (headsDebts(text) && (headingIn(text) || !texts[at - 1]))),
          );
    if (right < 0 || !holdsNames(left) || !holdsNames(right)) continue;
    const headings = cells.slice(left + 1, right);
    const hasAmountsAfter = (names: number) =>
      headings.some((_, nth) => sample(names + nth + 1).some(isAmount));
    if (!hasAmountsAfter(left) || !hasAmountsAfter(right)) continue;

    const part = (start: number, end?: number) =>
      rows.slice(place + 1).map(({ cells, row }) => ({ row, cells: cells.slice(start, end) }));
    return [
      ...rows.slice(0, place),
      { row, cells: ['Name', ...(headings.some(Boolean) ? headings : ['Value', ...headings.slice(1)])] },
      ...part(left, right),
      { row, cells: headsDebts(texts[right] ?? '') ? ['Debts'] : [] },
      ...part(right),
    ];
  }
  return rows;
}
