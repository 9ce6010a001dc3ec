import type { ColumnDefinitionBuilder as Column } from 'kysely';

export const required = (column: Column): Column => column.notNull();
export const primaryKey = (column: Column): Column => column.primaryKey().notNull();

/** The row goes when the row that it refers to goes. */
export const partOf = (parent: string) => (column: Column) => column.references(parent).onDelete('cascade');
export const owned = (column: Column): Column => partOf('owners.id')(column).notNull();
