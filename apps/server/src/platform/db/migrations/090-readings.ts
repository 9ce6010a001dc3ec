import { type Migration, sql } from 'kysely';
import { required } from './columns';

export const readings: Migration = {
  async up(db) {
    const file = ['owner_id', 'document_id'] as const;
    await db.schema
      .createTable('readings')
      .addColumn('owner_id', 'text', required)
      .addColumn('document_id', 'text', required)
      .addColumn('due_at', 'bigint')
      .addColumn('attempts', 'integer', required)
      .addColumn('sealed_thumbnail', 'bytea')
      .addColumn('sealed_text', 'bytea')
      .addPrimaryKeyConstraint('readings_key', [...file])
      .addForeignKeyConstraint('readings_of_files', [...file], 'files', [...file], (key) =>
        key.onDelete('cascade'),
      )
      .execute();
    await db.schema.createIndex('readings_in_turn').on('readings').column('due_at').execute();
    await sql`insert into readings (owner_id, document_id, due_at, attempts) select owner_id, document_id, 0, 0 from files where digest is not null`.execute(
      db,
    );

    await db.schema
      .alterTable('registers')
      .addColumn('review_at', 'bigint', (column) => column.defaultTo(0))
      .execute();
    await db.schema.alterTable('registers').addColumn('sealed_reminded', 'bytea').execute();
    await db.schema.createIndex('registers_by_review').on('registers').column('review_at').execute();
  },
};
