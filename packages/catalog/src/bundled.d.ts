// The types of snapshot/bundled.js, which the build writes so that bundlers see one import per file.
import type { Anime, SnapshotIndex } from '@anime/domain/catalog';
import type { SearchIndex } from '@anime/domain/search';

export function loadIndex(): Promise<SnapshotIndex>;
export function loadSearchIndex(): Promise<SearchIndex>;
export function loadShard(shard: number): Promise<Anime[]>;
