import { DAY } from '@anime/domain/time';
import { defineFeature } from '../../platform/feature.ts';
import { addCatalogCommands } from './commands.ts';
import { expireTmdbFacts, fillOpenedTitles } from './on-demand.ts';
import { syncCatalog } from './service.ts';

export const catalogSyncFeature = defineFeature({
  routes: {},
  commands: addCatalogCommands,
  start(context) {
    context.jobs.every('expire-tmdb', DAY, () => expireTmdbFacts(context));
    if (context.settings.CATALOG_SYNC) {
      context.jobs.every('sync-catalog', DAY, (stopping) => syncCatalog(context, stopping));
      fillOpenedTitles(context);
    }
    return {};
  },
});
