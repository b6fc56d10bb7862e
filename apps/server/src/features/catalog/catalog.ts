import { readSnapshot } from '@anime/catalog';
import type { Anime } from '@anime/domain/catalog';
import { searchCatalog, type SearchQuery } from '@anime/domain/search';
import type { Platform } from '../../platform/context.ts';

/** The catalog in this process's memory. */
export interface Catalog {
  /** Changes whenever a title does. */
  readonly version: string;
  readonly contenders: readonly number[];
  get(id: number): Anime | undefined;
  hasChangedSince(id: number, version: string): boolean;
  search(query: SearchQuery, limit: number): Anime[];
  top(): Anime[];
  /** Takes in what the database has gained. */
  refresh(): Promise<void>;
}

declare module '../../platform/context.ts' {
  interface Provided {
    catalog: Catalog;
  }
}

export async function openCatalog({ assets, db }: Platform): Promise<Catalog> {
  const { version, contenders, titles, search } = await readSnapshot(assets.catalogDir);
  const byId = new Map(titles.map((anime) => [anime.mal_id, anime]));
  let top = titles.filter((anime) => anime.rank).sort((a, b) => Number(a.rank) - Number(b.rank));

  async function refresh(): Promise<void> {
    const state = await db.selectFrom('catalogState').select('top').executeTakeFirst();
    if (!state?.top) return;
    for (const anime of top) anime.rank = null;
    top = (JSON.parse(state.top) as number[]).flatMap((id) => byId.get(id) ?? []);
    top.forEach((anime, place) => (anime.rank = place + 1));
  }

  await refresh();
  return {
    version,
    contenders,
    get: (id) => byId.get(id),
    hasChangedSince: (_, seen) => seen !== version,
    search: (query, limit) => searchCatalog(titles, search, query, limit),
    top: () => top,
    refresh,
  };
}
