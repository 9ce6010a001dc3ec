import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { AnswerOf } from '@organizer/core/api/endpoint';
import type { getRates } from '@organizer/core/api/rates';
import { type CalendarDate, utcDateOf } from '@organizer/core/dates/calendar-date';
import { SECOND } from '@organizer/core/dates/instant';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import { isCurrency } from '@organizer/core/money/currencies';
import type { DatedRates } from '@organizer/core/money/dated-rates';
import { type Db, transact } from '../platform/db/database';
import { lockState, readState, writeState } from '../platform/db/server-state';
import type { RateDay } from './rates-file';

const ROWS_AT_A_TIME = 3_000;

type Latest = Record<string, { rate: number; timestamp: number }>;

const dateOf = ({ timestamp }: { timestamp: number }) => utcDateOf(timestamp * SECOND);
const latestIn = ({ timestamp, rates }: RateDay): Latest =>
  Object.fromEntries(Object.entries(rates).map(([code, rate]) => [code, { rate, timestamp }]));
const suppliedRates = async (db: Db): Promise<Latest> =>
  JSON.parse((await readState(db, 'supplied_rates')) ?? '{}');

/** Only a file's last day becomes current: a history also holds currencies that stopped being quoted years ago. */
export async function storeRates(db: Db, days: RateDay[]): Promise<void> {
  const byDate = new Map(days.map((day) => [dateOf(day), day.rates]));
  const rows = [...byDate].flatMap(([date, rates]) =>
    Object.entries(rates).map(([currency, per_dollar]) => ({ currency, date, per_dollar })),
  );
  for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
    await db
      .insertInto('rates')
      .values(rows.slice(start, start + ROWS_AT_A_TIME))
      .onConflict((conflict) =>
        conflict
          .columns(['currency', 'date'])
          .doUpdateSet((row) => ({ per_dollar: row.ref('excluded.per_dollar') })),
      )
      .execute();
    await yieldToRequests();
  }
  await transact(db, async (trx) => {
    const supplied: Latest = JSON.parse(await lockState(trx, 'supplied_rates', '{}'));
    for (const [code, latest] of Object.entries(latestIn(days.at(-1) ?? { timestamp: 0, rates: {} })))
      if (dateOf(latest) >= dateOf(supplied[code] ?? { timestamp: 0 })) supplied[code] = latest;
    await writeState(trx, 'supplied_rates', JSON.stringify(supplied));
  });
}

/** For each currency, the latest rate that the operator supplied, or else the bundled one. */
export async function latestRates(db: Db): Promise<AnswerOf<typeof getRates>> {
  const supplied = await suppliedRates(db);
  const all = Object.entries({ ...latestIn(bundledRates), ...supplied }).filter(([code]) => code !== 'USD');
  return {
    timestamp:
      Math.max(0, ...Object.values(supplied).map(({ timestamp }) => timestamp)) || bundledRates.timestamp,
    base: 'USD',
    rates: { ...Object.fromEntries(all.map(([code, { rate }]) => [code, rate])), USD: 1 },
    dates: Object.fromEntries(all.map(([code, latest]) => [code, dateOf(latest)])),
  };
}

/** With `dates`, only the day that best serves each of them: the last one up to it, or else the first of all. */
export async function rateHistory(
  db: Db,
  currencies: string[],
  dates?: CalendarDate[],
): Promise<DatedRates[]> {
  const days = new Map<CalendarDate, Record<string, number>>();
  const wanted = dates && [...dates].sort();
  for (const currency of new Set(currencies.filter(isCurrency))) {
    const stored = await db
      .selectFrom('rates')
      .select(['date', 'per_dollar'])
      .where('currency', '=', currency)
      .orderBy('date')
      .execute();
    let next = 0;
    const needed = wanted?.flatMap((date) => {
      while ((stored[next]?.date ?? '9999') <= date) next++;
      return stored[Math.max(0, next - 1)] ?? [];
    });
    const bundled = bundledRates.rates[currency];
    for (const { date, per_dollar } of [
      ...(bundled ? [{ date: dateOf(bundledRates), per_dollar: bundled }] : []),
      ...(needed ?? stored),
    ])
      days.set(date, { ...days.get(date), [currency]: per_dollar });
  }
  return [...days].map(([date, rates]) => ({ date, rates }));
}
