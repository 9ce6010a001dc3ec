import type { Clock } from '../platform/clock';

export interface TestClock extends Clock {
  advance(duration: number): void;
  set(instant: number): void;
}

/** A clock that moves only when told to. */
export function createTestClock(start = Date.parse('2027-03-10T09:00:00Z')): TestClock {
  let now = start;
  return {
    now: () => now,
    advance: (duration) => {
      now += duration;
    },
    set: (instant) => {
      now = instant;
    },
  };
}
