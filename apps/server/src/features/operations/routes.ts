import { operationRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const operationsFeature = defineFeature({
  routes: operationRoutes,
  start: ({ db, settings }) => ({
    getConfig: () => ({ anilist: settings.ANILIST_URL !== 'off' }),

    async getHealth() {
      await db.selectFrom('users').select('id').limit(1).execute();
      return { status: 'ok' as const };
    },
  }),
});
