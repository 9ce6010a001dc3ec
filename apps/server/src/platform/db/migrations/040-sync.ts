import type { Migration } from 'kysely';
import { owned, required } from './columns';

export const sync: Migration = {
  async up({ schema }) {
    await schema
      .createTable('registers')
      .addColumn('owner_id', 'text', (column) => owned(column).primaryKey())
      .addColumn('seq', 'bigint', required)
      .addColumn('bytes', 'bigint', required)
      .addColumn('assets', 'integer', required)
      .addColumn('documents', 'integer', required)
      .execute();
    await schema
      .createTable('records')
      .addColumn('owner_id', 'text', owned)
      .addColumn('type', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('sealed', 'bytea', required)
      .addPrimaryKeyConstraint('records_key', ['owner_id', 'type', 'id'])
      .execute();
    await schema.createIndex('records_by_seq').on('records').columns(['owner_id', 'seq', 'bytes']).execute();
  },
};
