import type { Migration } from 'kysely';
import { primaryKey, required } from './columns';

export const rates: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('rate_days')
      .addColumn('date', 'text', primaryKey)
      .addColumn('rates', 'text', required)
      .execute(),
};
