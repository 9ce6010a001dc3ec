import type { Migration } from 'kysely';

export const arrivingFiles: Migration = {
  up: ({ schema }) => schema.alterTable('files').addColumn('arriving_digest', 'text').execute(),
};
