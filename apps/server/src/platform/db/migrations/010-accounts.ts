import type { Migration } from 'kysely';
import { owned, primaryKey, required } from './columns';

export const accounts: Migration = {
  async up({ schema }) {
    await schema
      .createTable('owners')
      .addColumn('id', 'text', primaryKey)
      .addColumn('email_digest', 'text', (column) => column.notNull().unique())
      .addColumn('sealed', 'bytea', required)
      .addColumn('sealed_password', 'bytea')
      .addColumn('created_at', 'bigint', required)
      .execute();
    await schema
      .createTable('sessions')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', owned)
      .addColumn('generation', 'integer', required)
      .addColumn('received_at', 'bigint')
      .addColumn('signed_in_at', 'bigint', required)
      .addColumn('refreshed_at', 'bigint', required)
      .execute();
    await schema.createIndex('sessions_by_owner').on('sessions').column('owner_id').execute();
    await schema
      .createTable('email_codes')
      .addColumn('id', 'text', primaryKey)
      .addColumn('email_digest', 'text', required)
      .addColumn('purpose', 'text', required)
      .addColumn('code_digest', 'text', required)
      .addColumn('sealed', 'bytea')
      .addColumn('tries', 'integer', required)
      .addColumn('created_at', 'bigint', required)
      .execute();
    await schema.createIndex('email_codes_by_address').on('email_codes').column('email_digest').execute();
  },
};
