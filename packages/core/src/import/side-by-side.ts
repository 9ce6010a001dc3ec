import { type Cell, textOf } from './cells';
import { HEADER_WITHIN } from './columns';
import { headingIn } from './headings';

export interface NumberedRow {
  cells: Cell[];
  /** As a spreadsheet numbers it. */
  row: number;
}

/** A balance sheet has its assets on the left and its debts on the right. This puts the debts below. */
export function stacked(rows: NumberedRow[]): NumberedRow[] {
  for (const [place, { cells, row }] of rows.slice(0, HEADER_WITHIN).entries()) {
    const sides = cells.map((cell) => (cell ? headingIn(textOf(cell)) : undefined));
    const left = sides.findIndex((heading) => heading?.isSide && !heading.group);
    const right = sides.findIndex((heading) => heading?.isSide && heading.group);
    if (left < 0 || right < left + 2) continue;
    const below = rows.slice(place + 1);
    const holdsNames = (column: number) =>
      below.slice(0, 3).some(({ cells }) => /^\p{L}{2}\D*$/u.test(textOf(cells[column])));
    if (!holdsNames(left) || !holdsNames(right)) continue;
    const part = (start: number, end?: number) =>
      below.map(({ cells, row }) => ({ row, cells: cells.slice(start, end) }));
    const headings = cells.slice(left + 1, right);
    return [
      { row, cells: ['Name', ...(headings.some(Boolean) ? headings : ['Value', ...headings.slice(1)])] },
      ...part(left, right),
      { row, cells: cells.slice(right, right + 1) },
      ...part(right),
    ];
  }
  return rows;
}
