import { sharingRoutes } from '@anime/contract';
import { MINUTE } from '@anime/domain/time';
import { LRUCache } from 'lru-cache';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { hashSecret } from '../../platform/ids.ts';
import { findPublicTierList } from '../tier-lists/index.ts';
import { listPublicPaths, registerPreviews } from './pages.ts';
import { drawTierList } from './tier-image.ts';
import { assetLinks, siteAssociation } from './app-links.ts';

export const sharingFeature = defineFeature({
  routes: sharingRoutes,
  start(context) {
    const { db, settings } = context;
    const pictures = new LRUCache<string, Buffer>({
      maxSize: 16 * 1024 * 1024,
      sizeCalculation: (picture) => picture.length,
      ttl: 5 * MINUTE,
    });
    registerPreviews(context);

    return {
      async getTierListImage({ params, reply }) {
        const list = found(await findPublicTierList(db, params.id, null));
        const key = hashSecret(JSON.stringify([list.title, list.author.username, list.tiers]));
        const picture = pictures.get(key) ?? (await drawTierList(context, list));
        pictures.set(key, picture, { noUpdateTTL: true });
        reply
          .header('content-disposition', 'inline; filename="tier-list.png"')
          .header('cross-origin-resource-policy', 'cross-origin');
        return picture;
      },
      async getSitemap() {
        const entries = (await listPublicPaths(context)).map(
          (path) => `<url><loc>${settings.PUBLIC_URL}${path}</loc></url>`,
        );
        return `<?xml version="1.0" encoding="UTF-8"?>\n<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n${entries.join('\n')}\n</urlset>\n`;
      },
      getAssetLinks: () => found(assetLinks(settings)),
      getSiteAssociation: () => found(siteAssociation(settings)),
      getRobots: () => `User-agent: *\nDisallow: /membro/\nSitemap: ${settings.PUBLIC_URL}/sitemap.xml\n`,
    };
  },
});
