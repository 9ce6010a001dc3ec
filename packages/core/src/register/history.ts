import { type CalendarDate, startOf, utcDateOf } from '../dates/calendar-date';
import { addMonths } from '../dates/instant';
import type { RatesOn } from '../money/dated-rates';
import type { Decimal } from '../money/decimal';
import { type Asset, countedAmount } from './asset';

export interface NetWorthPoint {
  date: CalendarDate;
  amount: Decimal;
  /** Something was converted at another day's rates, or left out for want of any. */
  isEstimate: boolean;
}

const MAX_POINTS = 120;

/** Days from the first value, or from `months` ago if that is later, to today: monthly, or sparser for a long life. */
export function historyDates(
  assets: readonly Asset[],
  today: CalendarDate,
  months = Infinity,
): CalendarDate[] {
  const first = assets.reduce(
    (date, { history }) => (history[0] && history[0].date < date ? history[0].date : date),
    today,
  );
  const span = Math.min(months, 12 * (Number(today.slice(0, 4)) - Number(first.slice(0, 4)) + 1));
  const dates: CalendarDate[] = [];
  for (let back = 0; back <= span; back += Math.ceil(span / MAX_POINTS)) {
    const date = utcDateOf(addMonths(startOf(today), -back));
    if (date <= first) return [first, ...dates.reverse()];
    dates.push(date);
  }
  return dates.reverse();
}

/** Each asset counts at its latest value by that date, from its first value until it was closed. `dates` ascend. */
export function netWorthOverTime(
  assets: readonly Asset[],
  dates: readonly CalendarDate[],
  ratesOn: RatesOn,
): NetWorthPoint[] {
  // Summed by currency first, so that a date costs one conversion for each currency, not one for each asset.
  const days = dates.map((date) => ({ date, byCurrency: new Map<string, Decimal>() }));
  for (const asset of assets) {
    let next = 0;
    let held: { currency: string; amount: Decimal } | undefined;
    for (const { date, byCurrency } of days) {
      if (asset.closedOn && asset.closedOn <= date) break;
      const before = next;
      while ((asset.history[next]?.date ?? '9999') <= date) next++;
      const point = asset.history[next - 1];
      if (point && next !== before)
        held = { currency: point.currency, amount: countedAmount(asset, point.amount) };
      if (held) byCurrency.set(held.currency, (byCurrency.get(held.currency) ?? 0n) + held.amount);
    }
  }

  return days.map(({ date, byCurrency }) => {
    const converted = [...byCurrency].map(([currency, amount]) => ratesOn(date)(amount, currency));
    return {
      date,
      amount: converted.reduce((sum, { amount }) => sum + (amount ?? 0n), 0n),
      isEstimate: converted.some(({ isOfThatDay }) => !isOfThatDay),
    };
  });
}
