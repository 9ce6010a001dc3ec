import type { Migration } from 'kysely';

export const indexedTitles: Migration = {
  up: ({ schema }) => schema.alterTable('readings').addColumn('indexed_seq', 'bigint').execute(),
};
