import type { Migration } from 'kysely';
import { owned, primaryKey, required } from './columns';

export const security: Migration = {
  async up({ schema }) {
    await schema.alterTable('sessions').addColumn('sealed_device', 'bytea').execute();
    await schema
      .createTable('authenticators')
      .addColumn('owner_id', 'text', (column) => owned(column).primaryKey())
      .addColumn('sealed', 'bytea', required)
      .addColumn('used_step', 'bigint')
      .execute();
    await schema
      .createTable('recovery_codes')
      .addColumn('owner_id', 'text', owned)
      .addColumn('digest', 'text', required)
      .addPrimaryKeyConstraint('recovery_codes_key', ['owner_id', 'digest'])
      .execute();
    await schema
      .createTable('passkeys')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', owned)
      .addColumn('credential_digest', 'text', (column) => column.notNull().unique())
      .addColumn('sealed', 'bytea', required)
      .addColumn('counter', 'bigint', required)
      .addColumn('created_at', 'bigint', required)
      .execute();
    await schema.createIndex('passkeys_by_owner').on('passkeys').column('owner_id').execute();
  },
};
