import { randomUUID } from 'node:crypto';
import type { Migration } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export const server: Migration = {
  async up(db) {
    await db.schema
      .createTable('server_state')
      .addColumn('name', 'text', primaryKey)
      .addColumn('value', 'text', required)
      .execute();
    await db.insertInto('server_state').values({ name: 'sync_epoch', value: randomUUID() }).execute();
    await db.schema
      .createTable('throttles')
      .addColumn('key', 'text', primaryKey)
      .addColumn('count', 'integer', required)
      .addColumn('resets_at', 'bigint', required)
      .execute();
    await db.schema
      .createTable('data_keys')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', (column) => partOf('owners.id')(column).unique())
      .addColumn('master_version', 'integer', required)
      .addColumn('wrapped', 'bytea', required)
      .execute();
  },
};
