import { defineRoutes } from '../route.ts';
import { idParams } from '../schemas.ts';

const open = { method: 'GET', access: 'visitor' } as const;
const limit = { calls: 60, seconds: 60 };

export const sharingRoutes = defineRoutes({
  getTierListImage: {
    ...open,
    path: '/tier-lists/:id/image.png',
    summary: 'A published tier list as a picture',
    params: idParams,
    produces: 'image/png',
    limit,
  },
  getSitemap: {
    ...open,
    path: '/sitemap.xml',
    summary: 'The public pages',
    produces: 'application/xml; charset=utf-8',
    limit,
  },
  getAssetLinks: {
    ...open,
    path: '/.well-known/assetlinks.json',
    summary: "Android's App Links, when ANDROID_CERT_SHA256 is set",
    produces: 'application/json',
  },
  getSiteAssociation: {
    ...open,
    path: '/.well-known/apple-app-site-association',
    summary: "iOS's Universal Links, when APPLE_TEAM_ID is set",
    produces: 'application/json',
  },
  getRobots: {
    ...open,
    path: '/robots.txt',
    summary: 'Points crawlers to the sitemap',
    produces: 'text/plain; charset=utf-8',
  },
});
