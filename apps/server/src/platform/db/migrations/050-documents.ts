import type { Migration } from 'kysely';
import { owned, primaryKey, required } from './columns';

export const documents: Migration = {
  async up({ schema }) {
    await schema
      .createTable('files')
      .addColumn('owner_id', 'text', owned)
      .addColumn('document_id', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('digest', 'text')
      .addColumn('reserved_at', 'bigint', required)
      .addPrimaryKeyConstraint('files_key', ['owner_id', 'document_id'])
      .execute();
    await schema.createTable('file_removals').addColumn('key', 'text', primaryKey).execute();
  },
};
