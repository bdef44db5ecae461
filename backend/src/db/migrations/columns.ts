import type { ColumnDefinitionBuilder as Column } from 'kysely';

export const key = (column: Column): Column => column.notNull().primaryKey();
export const required = (column: Column): Column => column.notNull();

export function startingAt(value: string | number): (column: Column) => Column {
  return (column) => column.notNull().defaultTo(value);
}

export function pointingAt(target: string): (column: Column) => Column {
  return (column) => column.notNull().references(target);
}

/** Goes when its member's account is deleted. */
export const memberOwned = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');
