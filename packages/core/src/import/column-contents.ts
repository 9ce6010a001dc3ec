import { magnitude, ONE } from '../money/decimal';
import { withWesternDigits } from '../text/digits';
import { isAmount, numberIn } from './amounts';
import { type Cell, textOf } from './cells';
import type { Role } from './columns';
import { headingIn } from './headings';

// What the first cells of a column show, where its heading leaves doubt.

/** Ones and zeros alone are a yes or a no. */
export const holdNumbers = (cells: Cell[]): boolean =>
  cells.some((cell) => /\d\d|[2-9]/.test(withWesternDigits(textOf(cell))));

export const isName = (cell: Cell): boolean => /\p{L}/u.test(textOf(cell)) && !isAmount(cell);

const countNames = (cells: Cell[]) => [...new Set(cells)].filter(isName).length;

/** Under an empty corner or a heading that we do not know: the column with the most different words. */
export function likeliestNames<Column extends { role: Role; cells(): Cell[] }>(
  columns: Column[],
  among: Role[],
): Column | undefined {
  return among
    .flatMap((role) => columns.filter((column) => column.role === role))
    .map((column) => ({ column, names: countNames(column.cells()) }))
    .filter(({ names }) => names > 0)
    .sort((a, b) => b.names - a.names)[0]?.column;
}

/** Of those that are filled. */
export function areMostly(cells: Cell[], fits: (cell: Cell) => boolean): boolean {
  const filled = cells.filter(Boolean);
  return filled.filter(fits).length > filled.length / 2;
}

export const showCurrencies = (cells: Cell[]): boolean =>
  cells.some((cell) => isAmount(cell) && numberIn(cell, '.')?.sign);

export const areRowNumbers = (cells: Cell[]): boolean =>
  cells.filter(isAmount).every((cell, place) => Number(textOf(cell)) === place + 1);

/** With a word at the top, the real heading is that one, unless it is an error such as #REF!. */
export const areAmounts = (cells: Cell[]): boolean =>
  holdNumbers(cells) &&
  !cells
    .filter((cell) => cell && !textOf(cell).startsWith('#'))
    .slice(0, 1)
    .some((top) => /\p{L}{3}|\(k\)/u.test(textOf(top)) && !isAmount(top));

/** Each says "Asset" or "Liability". */
export const areSides = (cells: Cell[]): boolean =>
  cells.some(Boolean) && cells.every((cell) => !cell || headingIn(textOf(cell))?.isSide);

const sizeOf = (cell: Cell | undefined, mark: '.' | ',') =>
  Number(magnitude(numberIn(cell ?? '', mark)?.value ?? 0n)) / Number(ONE);

export const arePercentages = (cells: Cell[]): boolean =>
  cells.every((cell) => textOf(cell).includes('%') || Math.max(sizeOf(cell, '.'), sizeOf(cell, ',')) <= 100);

/** A share that goes up and down with the value is a slice of the total, and says nothing of who owns the asset. */
export function areAllocation(shares: Cell[], values: Cell[]): boolean {
  return (['.', ','] as const).some((mark) => {
    const [top, ...rest] = shares
      .map((share, row) => ({ share: sizeOf(share, mark), value: sizeOf(values[row], mark) }))
      .filter(({ share, value }) => share && value)
      .sort((a, b) => b.value - a.value);
    if (!top || rest.every(({ share }) => share === top.share)) return false;
    // A slice of 100% is the total, which the others must make up.
    const others = rest.reduce((sum, { share }) => sum + share, 0);
    if ([1, 100].includes(top.share) && others < 0.95 * top.share) return false;
    return rest.every(({ share, value }) => Math.abs(share / top.share - value / top.value) < 0.03);
  });
}
