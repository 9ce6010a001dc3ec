import type { Migration } from 'kysely';
import { owned, partOf, primaryKey, required } from './columns';

export const handover: Migration = {
  async up({ schema }) {
    await schema
      .createTable('plans')
      .addColumn('owner_id', 'text', (column) => owned(column).primaryKey())
      .addColumn('status', 'text', required)
      .addColumn('period_months', 'integer', required)
      .addColumn('last_active_at', 'bigint', required)
      .addColumn('notice_owed_days', 'integer', required)
      .addColumn('notice_ends_at', 'bigint', required)
      .addColumn('outage_holds', 'integer', required)
      .addColumn('unserved_warning_at', 'bigint', required)
      .addColumn('returned_from', 'text')
      .addColumn('returned_at', 'bigint')
      .addColumn('due_at', 'bigint')
      .execute();
    await schema.createIndex('plans_by_due_date').on('plans').column('due_at').execute();
    await schema
      .createTable('contacts')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', owned)
      .addColumn('sealed', 'bytea', required)
      .addColumn('sealed_disclosure', 'bytea', required)
      .addColumn('created_at', 'bigint', required)
      .addColumn('verified_at', 'bigint')
      .addColumn('ready_at', 'bigint')
      .addColumn('served_at', 'bigint')
      .addColumn('reminded_at', 'bigint')
      .execute();
    await schema.createIndex('contacts_by_owner').on('contacts').column('owner_id').execute();
    await schema
      .createTable('grants')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', owned)
      .addColumn('contact_id', 'text', (column) => partOf('contacts.id')(column).notNull().unique())
      .addColumn('sealed', 'bytea', required)
      .addColumn('released_at', 'bigint', required)
      .addColumn('code_digest', 'text')
      .addColumn('expires_at', 'bigint')
      .addColumn('tries', 'integer', required)
      .addColumn('opened_at', 'bigint')
      .addColumn('revoked_at', 'bigint')
      .execute();
    await schema.createIndex('grants_by_owner').on('grants').column('owner_id').execute();
  },
};
