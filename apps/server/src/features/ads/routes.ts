import { adErrors, adRoutes, ApiError, SPONSOR_LIMITS, type Sponsor } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';
import { newId } from '../../platform/ids.ts';
import { sponsorTables } from './tables.ts';

export const adsFeature = defineFeature({
  routes: adRoutes,
  tables: sponsorTables,
  start({ db }) {
    const readAll = (): Promise<Sponsor[]> => db.selectFrom('sponsors').selectAll().orderBy('id').execute();
    return {
      listSponsors: async () => ({ items: await readAll() }),
      async addSponsor({ body }) {
        if ((await readAll()).length >= SPONSOR_LIMITS.count) throw new ApiError(adErrors.tooManySponsors);
        return db
          .insertInto('sponsors')
          .values({ ...body, id: newId() })
          .returningAll()
          .executeTakeFirstOrThrow();
      },
      removeSponsor: ({ params }) => db.deleteFrom('sponsors').where('id', '=', params.id).execute(),
    };
  },
});
