import { magnitude, ONE } from '../money/decimal';
import { isAmount, numberIn } from './amounts';
import { type Cell, textOf } from './cells';
import { headingIn } from './headings';

// What the first cells of a column show, where its heading leaves doubt.

/** Ones and zeros alone are a yes or a no. */
export const holdNumbers = (cells: Cell[]): boolean => cells.some((cell) => /\d\d|[2-9]/.test(textOf(cell)));

export const countNames = (cells: Cell[]): number =>
  [...new Set(cells)].filter((cell) => /\p{L}/u.test(textOf(cell)) && !isAmount(cell)).length;

/** With a word at the top, the real heading is that one. */
export const areAmounts = (cells: Cell[]): boolean =>
  holdNumbers(cells) &&
  !cells
    .filter(Boolean)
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
