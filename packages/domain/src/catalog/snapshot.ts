import { summarySchema, type Anime, type AnimeSummary } from './record.ts';
import { keysOf } from './vocabulary.ts';

export const SHARD_COUNT = 32;

export function shardOf(id: number): number {
  return id % SHARD_COUNT;
}

const ROW_FIELDS = [...keysOf(summarySchema.shape), 'prequel', 'sequel'] as const;

export type IndexedAnime = AnimeSummary & Pick<Anime, 'prequel' | 'sequel'>;

/** The small file that a device loads first. Rows are in the order of the search index: most popular first. */
export interface SnapshotIndex {
  /** Changes whenever any record does. */
  version: string;
  /** For `rankTop`. */
  contenders: number[];
  rows: unknown[][];
}

export function packRow(anime: IndexedAnime): unknown[] {
  return ROW_FIELDS.map((field) => anime[field]);
}

export function unpackRow(row: unknown[]): IndexedAnime {
  const anime: Record<string, unknown> = {};
  ROW_FIELDS.forEach((field, column) => (anime[field] = row[column]));
  return anime as IndexedAnime;
}
