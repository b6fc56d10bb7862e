import { ApiError, catalogErrors, catalogRoutes, DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@anime/contract';
import { franchiseOf, rankTop, type Anime } from '@anime/domain/catalog';
import { DAY } from '@anime/domain/time';
import type { Context } from '../../platform/context.ts';
import { toPage } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { readVotes } from '../list/index.ts';
import { openCatalog } from './catalog.ts';
import { catalogTables } from './tables.ts';

declare module '../../platform/bus/bus.ts' {
  interface Topics {
    titleOpened: { animeId: number };
  }
}

function pageByPosition(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  first: (count: number) => Anime[],
): Page<Anime> {
  const start = Number(cursor ?? 0);
  return toPage(first(start + limit + 1).slice(start), limit, () => String(start + limit));
}

async function recomputeTop({ db, bus, catalog }: Context): Promise<void> {
  const top = JSON.stringify(rankTop(catalog.contenders, catalog.get, await readVotes(db, catalog.contenders)));
  await db
    .insertInto('catalogState')
    .values({ id: 1, seq: 0, top })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ top }))
    .execute();
  bus.publish('catalogChanged', {});
}

export const catalogFeature = defineFeature({
  routes: catalogRoutes,
  tables: catalogTables,
  provide: async (platform) => ({ catalog: await openCatalog(platform) }),
  start(context) {
    const { db, bus, jobs, catalog } = context;
    jobs.every('recompute-top', DAY, () => recomputeTop(context));
    bus.subscribe('catalogChanged', catalog.refresh);
    bus.subscribe('resumed', catalog.refresh);

    return {
      async getAnime({ params: { animeId } }) {
        const anime = catalog.get(animeId);
        if (!anime) throw new ApiError(catalogErrors.unknownAnime);
        bus.publishLocally('titleOpened', { animeId });
        const { count = 0, sum = 0 } = (await readVotes(db, [animeId])).get(animeId) ?? {};
        const average = count > 0 ? Math.round((sum / count) * 100) / 100 : null;
        return { ...anime, members: { average, count }, franchise: franchiseOf(anime, catalog.get) };
      },
      searchCatalog: ({ query }) => pageByPosition(query, (count) => catalog.search(query, count)),
      getTop: ({ query }) => pageByPosition(query, catalog.top),
    };
  },
});
