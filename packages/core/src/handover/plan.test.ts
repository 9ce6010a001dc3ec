import { expect, test } from 'vitest';
import { addMonths, DAY, toIso } from '../dates/instant';
import { afterActivity, deadlineOf, periods, warningDateOf } from './plan';

const planSince = (lastActiveAt, periodMonths) =>
  afterActivity({ status: 'active', periodMonths }, lastActiveAt);
const fourYears = Array.from({ length: 1461 }, (_, day) => Date.UTC(2027, 0, 1 + day, 13, 30));

test('a deadline keeps its day of the month, or takes the last day of a shorter one', () => {
  expect(toIso(deadlineOf(planSince(Date.UTC(2026, 7, 31), 6)))).toMatch('2027-02-28');
  expect(toIso(deadlineOf(planSince(Date.UTC(2027, 7, 31), 6)))).toMatch('2028-02-29');
});

test.each(periods)(
  'with %i months, on each day of four years, the warning leaves 30 or 31 days',
  (months) => {
    for (const day of fourYears) {
      const plan = planSince(day, months);
      expect([30, 31]).toContain((deadlineOf(plan) - warningDateOf(plan)) / DAY);
      expect(new Date(deadlineOf(plan)).getUTCMonth()).toBe((new Date(day).getUTCMonth() + months) % 12);
    }
  },
);

test('five months and a day of silence bring the warning of a six-month plan, on each day of four years', () => {
  for (const now of fourYears)
    expect(warningDateOf(planSince(addMonths(now, -5) - DAY, 6))).toBeLessThanOrEqual(now);
});
