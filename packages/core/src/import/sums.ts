import { type Decimal, toDecimal } from '../money/decimal';
import type { Entry } from './lines';
import { groupNamedBy } from './vocabulary';

export const isOwed = ({ isNegative, stated, section }: Entry): boolean =>
  isNegative || (stated.isLiability ?? (section ?? groupNamedBy(stated.name)) === 'liability');

/** Above this many rows, some row is the sum of its neighbors by chance. */
export const SHORT_SHEET = 200;

/** With five digits that count, being the sum of its neighbors is no chance. */
export const isPrecise = ({ amount }: Entry): boolean => /[1-9]\d{3,}[1-9]/.test(amount.replace('.', ''));

/** Keeps the sum at each step, so that the sum of any run up to here is one subtraction away. */
export function runningSums() {
  let [gross, net, count] = [0n, 0n, 0];
  const [grossAt, netAt] = [new Map<Decimal, number>([[0n, 0]]), new Map<Decimal, number>([[0n, 0]])];
  const waiting: Entry[] = [];
  return {
    // Most long sheets never ask, so nothing is added up until one does.
    add: (entry: Entry) => void waiting.push(entry),

    /** How many of the last few add up to it, with or without their signs, and whether that is all of them. */
    partsOf({ amount }: Entry): { parts: number; isAll: boolean } {
      for (const entry of waiting.splice(0)) {
        const size = toDecimal(entry.amount);
        if (size === 0n) continue;
        gross += size;
        net += isOwed(entry) ? -size : size;
        grossAt.set(gross, ++count);
        netAt.set(net, count);
      }
      const size = toDecimal(amount);
      const starts = [grossAt.get(gross - size), netAt.get(net - size), netAt.get(net + size)];
      const start = Math.min(...starts.map((place) => place ?? count));
      return { parts: count - start, isAll: start === 0 };
    },
  };
}

/** How many of the first entries add up to this one. Zero if no number of them does. */
export function countAddingUpTo({ amount }: Entry, entries: Iterable<Entry>): number {
  let [left, count] = [toDecimal(amount), 0];
  for (const entry of entries) {
    if (left <= 0n) break;
    left -= toDecimal(entry.amount);
    if (Number(entry.amount) > 0) count++;
  }
  return left === 0n ? count : 0;
}
