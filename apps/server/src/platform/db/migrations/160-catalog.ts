import type { Migration } from 'kysely';
import { owned, required } from './columns';

export const catalog: Migration = {
  async up(db) {
    await db.schema
      .createTable('catalog_volumes')
      .addColumn('owner_id', 'text', owned)
      .addColumn('number', 'integer', required)
      .addColumn('sealed', 'bytea', required)
      .addPrimaryKeyConstraint('catalog_volumes_key', ['owner_id', 'number'])
      .execute();
    await db.schema
      .createTable('catalog_entries')
      .addColumn('owner_id', 'text', owned)
      .addColumn('document_id', 'text', required)
      .addColumn('volume', 'integer', required)
      .addColumn('title_seq', 'bigint', required)
      .addPrimaryKeyConstraint('catalog_entries_key', ['owner_id', 'document_id'])
      .execute();

    await db.schema.alterTable('readings').dropColumn('sealed_index').execute();
    await db.schema.alterTable('readings').dropColumn('indexed_seq').execute();
    // A migration has no keys, so the reader fills the catalog.
    await db.updateTable('readings').set({ due_at: 0, attempts: 0 }).execute();
  },
};
