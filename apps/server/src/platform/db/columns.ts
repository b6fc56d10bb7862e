// Column rules that migrations share. Never change one: applied migrations were written with it.
import type { ColumnDefinitionBuilder } from 'kysely';

type Rule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const primary: Rule = (column) => column.primaryKey();
export const required: Rule = (column) => column.notNull();
/** A counter or a flag. */
export const fromZero: Rule = (column) => column.notNull().defaultTo(0);

/** The row goes when the one that it points to does. */
export function childOf(table: string): Rule {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}

export const owner: Rule = childOf('users');
/** The row outlives its member. */
export const formerOwner: Rule = (column) => column.references('users.id').onDelete('set null');
