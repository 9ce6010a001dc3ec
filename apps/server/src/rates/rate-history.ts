import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { SECOND } from '@organizer/core/dates/instant';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import type { DatedRates } from '@organizer/core/money/dated-rates';
import type { Db } from '../platform/db/database';
import type { RateTable } from './rates-file';

const rowOf = ({ timestamp, rates }: RateTable) => ({
  date: utcDateOf(timestamp * SECOND),
  rates: JSON.stringify(rates),
});

export async function keepRates(db: Db, table: RateTable): Promise<void> {
  const row = rowOf(table);
  await db
    .insertInto('rate_days')
    .values(row)
    .onConflict((conflict) => conflict.column('date').doUpdateSet(row))
    .execute();
}

export async function rateHistory(db: Db, currencies: string[]): Promise<DatedRates[]> {
  const rows = [...(await db.selectFrom('rate_days').selectAll().execute()), rowOf(bundledRates)];
  return rows.map(({ date, rates }) => {
    const all: Record<string, number> = JSON.parse(rates);
    return {
      date,
      rates: Object.fromEntries(Object.entries(all).filter(([code]) => currencies.includes(code))),
    };
  });
}
