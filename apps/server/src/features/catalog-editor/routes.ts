import { ApiError, catalogEditorErrors, catalogEditorRoutes, type Correction } from '@anime/contract';
import { toWatchLink, type Facts } from '@anime/domain/catalog';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { findFacts, nextCatalogSeq, saveFacts } from '../catalog/index.ts';

function toFacts({ watchLinks, anchors, ...fields }: Correction): Facts {
  return {
    ...fields,
    ...(watchLinks && { watchLinks: watchLinks.flatMap((url) => toWatchLink(url) ?? []) }),
    ...(anchors && { anchors: anchors.toSorted((a, b) => a.airsAt - b.airsAt) }),
  };
}

export const catalogEditorFeature = defineFeature({
  routes: catalogEditorRoutes,
  start: ({ db, bus, catalog, now }) => ({
    async correctAnime({ params: { animeId }, body }) {
      if (!catalog.get(animeId) && !body.title) throw new ApiError(catalogEditorErrors.titleNeeded);
      await db.transaction().execute(async (trx) => {
        const seq = await nextCatalogSeq(trx);
        const facts = { ...(await findFacts(trx, 'staff', animeId))?.facts, ...toFacts(body) };
        await saveFacts(trx, 'staff', [[animeId, JSON.stringify(facts)]], seq, now());
      });
      bus.publish('catalogChanged', {});
      await catalog.refresh();
      return found(catalog.get(animeId));
    },
  }),
});
