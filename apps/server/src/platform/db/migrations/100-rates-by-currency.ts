import type { Migration } from 'kysely';
import { required } from './columns';

export const ratesByCurrency: Migration = {
  async up(db) {
    await db.schema
      .createTable('rates')
      .addColumn('currency', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('per_dollar', 'double precision', required)
      .addPrimaryKeyConstraint('rates_key', ['currency', 'date'])
      .execute();
    for (const { date, rates } of await db.selectFrom('rate_days').selectAll().execute()) {
      const rows = Object.entries(JSON.parse(rates)).map(([currency, per_dollar]) => ({
        currency,
        date,
        per_dollar,
      }));
      await db.insertInto('rates').values(rows).execute();
    }
    await db.schema.dropTable('rate_days').execute();

    // The operator's last good file was kept whole. Now each of its rates has a time of its own.
    const kept = await db
      .deleteFrom('server_state')
      .where('name', '=', 'rates')
      .returning('value')
      .executeTakeFirst();
    if (!kept) return;
    const { timestamp, rates } = JSON.parse(kept.value);
    const value = JSON.stringify(
      Object.fromEntries(Object.entries(rates).map(([currency, rate]) => [currency, { rate, timestamp }])),
    );
    await db.insertInto('server_state').values({ name: 'supplied_rates', value }).execute();
  },
};
