import { operationRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const operationsFeature = defineFeature({
  routes: operationRoutes,
  start: ({ db, settings }) => ({
    getConfig: () => ({
      anilist: settings.ANILIST_URL !== 'off',
      googleClientId: settings.GOOGLE_CLIENT_IDS[0] ?? null,
      sentryDsn: settings.SENTRY_DSN ?? null,
      operator: { name: settings.OPERATOR_NAME ?? null, contact: settings.OPERATOR_CONTACT ?? null },
    }),

    async getHealth() {
      await db.selectFrom('users').select('id').limit(1).execute();
      return { status: 'ok' as const };
    },
  }),
});
