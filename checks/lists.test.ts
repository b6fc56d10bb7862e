import { startFakeAnilist, startTestServer } from '@anime/server/testing';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { dataFile, dataJson } from './data.ts';

const expected = Object.entries(dataJson('lists/expected.json'));
// The recorded reply has 10-point scores; our query asks for 100.
const groupsOf = (file) =>
  dataJson(`lists/${file}`).data.MediaListCollection.lists.map(({ entries }) =>
    entries.map((entry) => ({ ...entry, score: entry.score * 10 })),
  );
const anilist = await startFakeAnilist(
  Object.fromEntries(expected.filter(([file]) => file.endsWith('.json')).map(([file]) => [file, groupsOf(file)])),
);
const server = await startTestServer({ ANILIST_URL: anilist.url });
afterAll(() => server.stop().then(anilist.stop));

async function countsOf(start) {
  const { api } = await server.signUp();
  const params = await start(api).catch(({ code }) => ({ code }));
  if (params.code) return { refused: params.code === 'mangaList' };
  await api.confirmImport({ params });
  await server.settle();
  return api.getImport({ params });
}

test.each(expected)(
  '%s gives its counts, however it was saved',
  async (file, { refused, imported, skipped, unmatched }) => {
    const counts = refused ? { refused } : { imported, skipped, unmatched };
    if (file.endsWith('.json'))
      return expect(await countsOf((api) => api.importFromAnilist({ body: { userName: file } }))).toMatchObject(counts);
    const bytes = dataFile(`lists/${file}`);
    const plain = file.endsWith('.gz') ? gunzipSync(bytes) : bytes;
    for (const body of [bytes, gzipSync(plain), Buffer.from(`\ufeff${plain}`.replace(/\r?\n/g, '\r\n'))]) {
      expect(await countsOf((api) => api.importFromFile({ body }))).toMatchObject(counts);
    }
  },
);
