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

/** An asset counts at its latest value by that date, from its first value until it was closed. */
function addToEach(days: { date: CalendarDate; byCurrency: Map<string, Decimal> }[], asset: Asset): void {
  const { history, closedOn } = asset;
  let next = 0;
  let amount = 0n;
  for (const { date, byCurrency } of days) {
    if (closedOn && closedOn <= date) return;
    const before = next;
    while ((history[next]?.date ?? '9999') <= date) next++;
    const point = next > 0 && history[next - 1];
    if (!point) continue;
    if (next !== before) amount = countedAmount(asset, point.amount);
    byCurrency.set(point.currency, (byCurrency.get(point.currency) ?? 0n) + amount);
  }
}

/** `dates` ascend. */
export function netWorthOverTime(
  assets: readonly Asset[],
  dates: readonly CalendarDate[],
  ratesOn: RatesOn,
): NetWorthPoint[] {
  // Summed by currency first, so that a date costs one conversion for each currency, not one for each asset.
  const days = dates.map((date) => ({ date, byCurrency: new Map<string, Decimal>() }));
  for (const asset of assets) addToEach(days, asset);

  return days.map(({ date, byCurrency }) => {
    const converted = [...byCurrency].map(([currency, amount]) => ratesOn(date)(amount, currency));
    return {
      date,
      amount: converted.reduce((sum, { amount }) => sum + (amount ?? 0n), 0n),
      isEstimate: converted.some(({ isOfThatDay }) => !isOfThatDay),
    };
  });
}
