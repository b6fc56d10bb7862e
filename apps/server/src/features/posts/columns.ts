import type { CreateTableBuilder } from 'kysely';
import { fromZero, primary, required } from '../../platform/db/columns.ts';
import type { ColumnTypes, Flag } from '../../platform/db/schema.ts';

export interface PostRow {
  id: string;
  userId: string | null;
  body: string;
  /** Only the id: the quoted name and text are looked up when it is read. */
  replyTo: string | null;
  spoilerAnimeId: number | null;
  spoilerEpisode: number | null;
  hidden: Flag;
  createdAt: number;
}

export const POST_COLUMNS = [
  'id',
  'body',
  'replyTo',
  'spoilerAnimeId',
  'spoilerEpisode',
  'hidden',
  'createdAt',
] as const;

/** Part of applied migrations: never change it. */
export function addPostColumns(
  table: CreateTableBuilder<string, string>,
  { key }: ColumnTypes,
): CreateTableBuilder<string, string> {
  return table
    .addColumn('id', key, primary)
    .addColumn('body', 'text', required)
    .addColumn('replyTo', key)
    .addColumn('spoilerAnimeId', 'integer')
    .addColumn('spoilerEpisode', 'integer')
    .addColumn('hidden', 'integer', fromZero)
    .addColumn('createdAt', 'bigint', required);
}
