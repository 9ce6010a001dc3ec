import type { Migration } from 'kysely';
import { owned, required } from './columns';

export const catalog: Migration = {
  async up({ schema }) {
    await schema
      .createTable('catalog_volumes')
      .addColumn('owner_id', 'text', owned)
      .addColumn('number', 'integer', required)
      .addColumn('sealed', 'bytea', required)
      .addPrimaryKeyConstraint('catalog_volumes_key', ['owner_id', 'number'])
      .execute();
    await schema
      .createTable('catalog_entries')
      .addColumn('owner_id', 'text', owned)
      .addColumn('document_id', 'text', required)
      .addColumn('volume', 'integer', required)
      .addColumn('title_seq', 'bigint', required)
      .addPrimaryKeyConstraint('catalog_entries_key', ['owner_id', 'document_id'])
      .execute();
  },
};
