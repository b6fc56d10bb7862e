import type { ContentType } from '@anime/contract';
import { sql } from 'kysely';
import { toFlag, type Db, type Tables } from './db/schema.ts';

/** What staff need to judge one piece of content. */
export interface ModeratedItem {
  authorId: string | null;
  text: string;
  imageUrl?: string | null;
  /** The web address at which it is seen in context. */
  path: string;
  hidden: boolean;
}

/** How one kind of content is found and hidden. Reports, the queue and appeals work on any kind through this. */
export interface ModeratedKind {
  /** Hidden content is found too; drafts and deleted content are not. */
  find(db: Db, id: string): Promise<ModeratedItem | null>;
  setHidden(trx: Db, id: string, hidden: boolean): Promise<void>;
  /** Runs after the commit, to tell live screens. */
  announce?(id: string, hidden: boolean): void;
}

/** `setHidden` for a table with an `id` and a `hidden` flag. */
export function hideByFlag(table: keyof Tables): ModeratedKind['setHidden'] {
  return async (trx, id, hidden) =>
    void (await sql`update ${sql.table(table)} set "hidden" = ${toFlag(hidden)} where "id" = ${id}`.execute(trx));
}

export type ModeratedKinds = Map<ContentType, ModeratedKind>;
