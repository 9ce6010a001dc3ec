import type { Migration } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export const mail: Migration = {
  async up({ schema }) {
    await schema
      .createTable('outbox')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', partOf('owners.id'))
      .addColumn('kind', 'text', required)
      .addColumn('topic', 'text')
      .addColumn('urgent', 'integer', required)
      .addColumn('state', 'text', required)
      .addColumn('sealed', 'bytea')
      .addColumn('sealed_copy', 'bytea')
      .addColumn('attempts', 'integer', required)
      .addColumn('last_failure', 'text')
      .addColumn('created_at', 'bigint', required)
      .addColumn('due_at', 'bigint', required)
      .addColumn('claimed_until', 'bigint', required)
      .addColumn('settled_at', 'bigint')
      .execute();
    await schema.createIndex('outbox_by_owner').on('outbox').columns(['owner_id', 'state']).execute();
    await schema.createIndex('outbox_in_turn').on('outbox').columns(['state', 'urgent', 'id']).execute();
    await schema.createIndex('outbox_by_age').on('outbox').column('settled_at').execute();
  },
};
