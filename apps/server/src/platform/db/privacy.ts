import type { Db, Tables } from './schema.ts';

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

export interface PersonalPolicy<Table extends keyof Tables> {
  /** The column with the id of the member whose row it is. */
  owner: Column<Table>;
  /** `anonymise` keeps the row and empties its owner. */
  onDeletion: 'erase' | 'anonymise';
  /** What "Baixar meus dados" holds: everything about the member, but no secret and nothing of somebody else's. */
  exported: readonly Column<Table>[];
  /** Other columns with a member's id. The row is erased with that member. */
  mentions?: readonly Column<Table>[];
  /** A column with the storage key of a file that is erased with the row. */
  file?: Column<Table>;
  /** Runs once, in the transaction that accepts the deletion, to take the member out of counters that others see. */
  withdraw?(trx: Db, userId: string): Promise<void>;
}

/** Deletion and export are driven by these, and a table without one does not compile. */
export type PrivacyPolicy<Table extends keyof Tables> = 'impersonal' | PersonalPolicy<Table>;

export type PrivacyRegistry = { [Table in keyof Tables]: PrivacyPolicy<Table> };
