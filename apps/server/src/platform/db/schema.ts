import type { Kysely, RawBuilder } from 'kysely';

/**
 * Every table. A feature's `tables.ts` adds its own by declaration merging. To behave alike on both engines, columns
 * hold flags as 0 or 1, instants as epoch milliseconds in a `bigint`, and JSON as text.
 */
export interface Tables {
  jobs: { id: string; kind: string; payload: string; runAt: number; attempts: number };
  rateLimits: { key: string; calls: number; resetAt: number };
}

/** The database, or a transaction on it. Inside a transaction always pass the transaction: SQLite would hang. */
export type Db = Kysely<Tables>;

export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface ColumnTypes {
  /** Text that compares byte by byte on both engines. For ids and for anything ordered or searched by prefix. */
  key: RawBuilder<unknown>;
}

/** By name. They run in the order of their names, which start with a number so that references exist first. */
export type Migrations = Record<string, (db: Kysely<unknown>, types: ColumnTypes) => Promise<void>>;
