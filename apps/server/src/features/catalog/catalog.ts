import { readSnapshot } from '@anime/catalog';
import { blankAnime, mergeFacts, type Anime } from '@anime/domain/catalog';
import { buildSearchIndexInSteps, searchCatalog, type SearchQuery } from '@anime/domain/search';
import { setImmediate } from 'node:timers/promises';
import type { Platform } from '../../platform/context.ts';
import { inChunks } from '../../platform/db/chunks.ts';

/** The snapshot with the database's facts over it, in this process's memory. */
export interface Catalog {
  /** Changes whenever a title does. */
  readonly version: string;
  readonly contenders: readonly number[];
  /** Most popular first. */
  readonly titles: readonly Anime[];
  get(id: number): Anime | undefined;
  hasChangedSince(id: number, version: string): boolean;
  search(query: SearchQuery, limit: number): Anime[];
  top(): Anime[];
  /** Takes in what the database has gained, pausing often for requests. */
  refresh(): Promise<void>;
}

declare module '../../platform/context.ts' {
  interface Provided {
    catalog: Catalog;
  }
}

const searchableOf = (anime: Anime): string =>
  JSON.stringify([anime.title, anime.titlePt, anime.titleNative, anime.aliases, anime.year, anime.studios, anime.cast]);

export async function openCatalog({ assets, db }: Platform): Promise<Catalog> {
  const snapshot = await readSnapshot(assets.catalogDir);
  // A title keeps its position for good and new ones go last, so an older search index stays valid meanwhile.
  const titles = [...snapshot.titles];
  const positions = new Map(titles.map((anime, position) => [anime.mal_id, position]));
  const changedIn = new Map<number, number>();
  let topIds = titles
    .filter((anime) => anime.rank)
    .sort((a, b) => Number(a.rank) - Number(b.rank))
    .map((anime) => anime.mal_id);
  let seq = 0;
  let isIndexStale = false;
  let turn = Promise.resolve();

  const get = (id: number): Anime | undefined => titles[positions.get(id) ?? -1];
  const top = (): Anime[] => topIds.flatMap((id) => get(id) ?? []);

  async function mergeTitles(ids: number[], revision: number): Promise<void> {
    const rows = await db
      .selectFrom('catalogFacts')
      .select(['animeId', 'source', 'facts'])
      .where('animeId', 'in', ids)
      .orderBy('source')
      .execute();
    for (const [id, ofTitle] of Map.groupBy(rows, (row) => row.animeId)) {
      const position = positions.get(id) ?? titles.length;
      const base = snapshot.titles[position] ?? blankAnime(id);
      const [before, after] = [
        titles[position],
        ofTitle.reduce((anime, row) => mergeFacts(anime, row.source, JSON.parse(row.facts)), base),
      ];
      if (!after.title) continue;
      isIndexStale ||= !before || searchableOf(before) !== searchableOf(after);
      titles[position] = Object.assign(after, { rank: before?.rank ?? null });
      positions.set(id, position);
      changedIn.set(id, revision);
    }
  }

  async function takeChanges(): Promise<void> {
    const state = await db.selectFrom('catalogState').selectAll().executeTakeFirst();
    if (!state) return;
    const changed = await db
      .selectFrom('catalogFacts')
      .select('animeId')
      .distinct()
      .where('seq', '>', seq)
      .orderBy('animeId')
      .execute();
    for (const rows of inChunks(changed))
      await mergeTitles(
        rows.map(({ animeId }) => animeId),
        state.seq,
      ).then(() => setImmediate());
    seq = state.seq;
    for (const anime of top()) anime.rank = null;
    if (state.top) topIds = JSON.parse(state.top);
    top().forEach((anime, place) => (anime.rank = place + 1));
  }

  async function reindex(): Promise<void> {
    if (!isIndexStale) return;
    isIndexStale = false;
    const steps = buildSearchIndexInSteps(titles);
    let step = steps.next();
    for (; !step.done; step = steps.next()) await setImmediate();
    snapshot.search = step.value;
  }

  await takeChanges();
  turn = reindex();
  return {
    get version() {
      return `${snapshot.version}.${seq}`;
    },
    contenders: snapshot.contenders,
    titles,
    get,
    top,
    hasChangedSince(id, version) {
      const [bundled, seen] = version.split('.');
      return bundled !== snapshot.version || (changedIn.get(id) ?? 0) > Number(seen);
    },
    search: (query, limit) => searchCatalog(titles, snapshot.search, query, limit),
    refresh: () =>
      (turn = turn
        .catch(() => {})
        .then(takeChanges)
        .then(reindex)),
  };
}
