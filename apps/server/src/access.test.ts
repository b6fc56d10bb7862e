// Generated from the contract: every route, as every kind of caller, and with malformed input.
import { fillPath, routes } from '@anime/contract';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { publishEverything, reviewOf, startTestServer, tierListOf, TITLES, votingListOf } from './testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function memberWith(role, changes) {
  const member = await server.signUp({ role });
  if (changes) await server.context.db.updateTable('users').set(changes).where('id', '=', member.id).execute();
  return member;
}
const owner = await memberWith('editor');
const ids = await publishEverything(owner, 'Da dona');

const LEVELS = ['visitor', 'account', 'member', 'author', 'staff', 'moderator'];
const CALLERS = [
  ['visitor', 'visitor', {}],
  ['banned moderator', 'account', await memberWith('moderator', { bannedAt: 1 })],
  ['muted member', 'member', await memberWith('member', { mutedUntil: 4e12 })],
  ['member', 'author', await memberWith('member')],
  ['editor', 'staff', await memberWith('editor')],
  ['moderator', 'moderator', await memberWith('moderator')],
];
const all = Object.entries(routes).filter(([name]) => name !== 'signOut');
const pathOf = (route, id = ids.profile) => fillPath(route, { id, animeId: TITLES.frieren, episode: 1, secret: 'x' });

test.each(CALLERS)('a %s reaches exactly the routes up to %s', async (_, level, { token }) => {
  for (const [name, route] of all) {
    const { status, body } = await server.request(route.method, pathOf(route), { token });
    const isRefused = ['signedOut', 'banned', 'muted', 'forbidden'].includes(body.code);
    expect([name, isRefused, status < 500]).toEqual([name, LEVELS.indexOf(route.access) > LEVELS.indexOf(level), true]);
  }
});

test("another member changes nothing of somebody else's, whichever id they name", async () => {
  const other = await memberWith('member');
  await server.settle();
  const owned = async () => {
    const { reviews, comments, tierLists, polls, articles, media, sessions } = await owner.api.exportMyData();
    return { reviews, comments, tierLists, polls, articles, media, sessions };
  };
  const before = await owned();
  const targets = [...Object.values(ids), (await owner.api.listSessions()).items[0].id];
  for (const [, route] of all.filter(([, { method, path }]) => method !== 'GET' && path.includes(':id'))) {
    for (const id of targets)
      await server.request(route.method, pathOf(route, id), {
        token: other.token,
        body: { ...tierListOf(), body: 'invasão' },
      });
  }
  expect(await owned()).toEqual(before);
});

test('seeded malformed input never gives a 500', async () => {
  const { token } = await memberWith('moderator');
  const nasty = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\0', '\ud800', '', -1, 2 ** 31, 2 ** 53, 1e308, ids.review, '__proto__', "' or 1=1 --"),
  );
  const values = await fc.sample(nasty, { seed: 2027, numRuns: 997 });
  const sound = {
    ...reviewOf(),
    ...tierListOf(),
    ...votingListOf(),
    category: 'news',
    targetType: 'anime',
    targetId: '1',
    deviceId: ids.chat,
    sentAt: 1,
    edits: [],
    reason: 'spam',
    action: 'warn',
  };
  let next = 0;
  for (const [name, route] of all.filter(([name]) => name !== 'deleteMe')) {
    const shapes = [route.body, ...(route.body?.options ?? []), route.query].flatMap((schema) =>
      Object.keys(schema?.shape ?? {}),
    );
    for (const key of [...new Set(shapes), 'id'].flatMap((key) => [key, key, key, key])) {
      const value = values[next++ % values.length];
      const text = encodeURIComponent(String(JSON.stringify(value)).replace(/^"|"$/g, '').replace('\\u0000', '\0'));
      const path = key === 'id' ? route.path.replace(/:\w+/g, text || '-') : `${pathOf(route)}?${key}=${text}`;
      const body = route.method === 'GET' ? undefined : route.upload ? Buffer.from(text) : { ...sound, [key]: value };
      const isPage = !path.startsWith(route.path.split(':')[0]) || /\/\.{1,2}(\/|$)/.test(path);
      if (!isPage)
        expect([name, key, value, (await server.request(route.method, path, { token, body })).status < 500]).toEqual([
          name,
          key,
          value,
          true,
        ]);
    }
  }
});
