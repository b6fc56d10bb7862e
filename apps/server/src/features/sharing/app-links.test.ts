import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer({ ANDROID_CERT_SHA256: 'aa:bb, CC:DD', APPLE_TEAM_ID: 'TEAM' });
afterAll(() => server.stop());

test('the well-known files name the apps of the settings', async () => {
  const [android] = (await server.request('GET', '/.well-known/assetlinks.json')).body;
  expect(android.target.sha256_cert_fingerprints).toEqual(['AA:BB', 'CC:DD']);
  const [ios] = (await server.request('GET', '/.well-known/apple-app-site-association')).body.applinks.details;
  expect(ios.appIDs).toEqual(['TEAM.br.animecatalog.community']);
  expect(ios.components).toContainEqual({ '/': '/anime/*' });
});
