import { type Decimal, toDecimal } from '../money/decimal';
import type { Entry } from './lines';
import { groupNamedBy } from './vocabulary';

const isOwed = ({ isNegative, stated, section }: Entry) =>
  isNegative || (stated.isLiability ?? (section ?? groupNamedBy(stated.name)) === 'liability');

/** Keeps the sum at each step, so that the sum of any run up to here is one subtraction away. */
export function runningSums() {
  let [gross, net] = [0n, 0n];
  const [grossSoFar, netSoFar] = [new Set<Decimal>([0n]), new Set<Decimal>([0n])];
  const waiting: Entry[] = [];
  return {
    // Most sheets never ask, so nothing is added up until one does.
    add: (entry: Entry) => void waiting.push(entry),

    /** Whether it is the sum of the last few, with or without their signs. */
    endIn({ amount }: Entry): boolean {
      for (const entry of waiting.splice(0)) {
        gross += toDecimal(entry.amount);
        net += toDecimal(entry.amount) * (isOwed(entry) ? -1n : 1n);
        grossSoFar.add(gross);
        netSoFar.add(net);
      }
      const size = toDecimal(amount);
      return (
        size > 0n && (grossSoFar.has(gross - size) || netSoFar.has(net - size) || netSoFar.has(net + size))
      );
    },
  };
}

/** How many of the first entries add up to this one. Zero if no number of them does. */
export function countAddingUpTo({ amount }: Entry, entries: Iterable<Entry>): number {
  let [left, count] = [toDecimal(amount), 0];
  for (const entry of entries) {
    if (left <= 0n) break;
    left -= toDecimal(entry.amount);
    count++;
  }
  return left === 0n ? count : 0;
}
