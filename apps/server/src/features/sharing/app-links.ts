import { pagePaths } from '@anime/contract';
import type { Settings } from '../../platform/settings.ts';

const APP_ID = 'br.animecatalog.community';

/** Lets the Android app open this site's addresses. */
export function assetLinks({ ANDROID_CERT_SHA256 }: Settings): string | undefined {
  if (!ANDROID_CERT_SHA256) return undefined;
  const target = { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_SHA256 };
  return JSON.stringify([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
}

/** Lets the iOS app open the addresses that the server links to. */
export function siteAssociation({ APPLE_TEAM_ID }: Settings): string | undefined {
  if (!APPLE_TEAM_ID) return undefined;
  const components = Object.values(pagePaths).map((pathOf) => ({ '/': pathOf('*') }));
  return JSON.stringify({ applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } });
}
