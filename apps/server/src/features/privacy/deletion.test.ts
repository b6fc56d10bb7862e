import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { markByDevice, publishEverything, reactTo, startTestServer, TITLES } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('a deleted member is in no table and no file, and their neighbour is as before', async () => {
  const { db, privacy, settings } = server.context;
  const [ana, bia] = [
    await server.signUp({ role: 'moderator', username: 'NomeQueSome' }),
    await server.signUp({ role: 'moderator' }),
  ];
  const [anas, bias] = [await publishEverything(ana, 'Texto dela'), await publishEverything(bia, 'Texto que fica')];
  await reactTo(ana, bias);
  await reactTo(bia, anas);
  await ana.api.block({ params: await server.signUp() });
  await bia.api.sanction({ params: ana, body: { action: 'warn', reason: 'Aviso' } });
  await ana.api.sanction({ params: bia, body: { action: 'warn', reason: 'Aviso' } });
  await server.settle();

  const personal = Object.keys(privacy).filter((table) => privacy[table] !== 'impersonal');
  const exported = await ana.api.exportMyData();
  expect(personal.filter((table) => !exported[table]?.length)).toEqual([]);
  expect(JSON.stringify(exported)).not.toMatch(/argon2|Hash|Texto que fica/);

  await expect(ana.api.deleteMe({ body: { confirmation: 'sim' } })).rejects.toMatchObject({ status: 400 });
  await ana.api.deleteMe({ body: { confirmation: 'EXCLUIR' } });
  await expect(markByDevice(ana, TITLES.onePiece)).rejects.toMatchObject({ status: 401 });
  await server.settle();

  server.clock.advance(60_000);
  await server.settle();

  const files = globSync(join(settings.DATA_DIR, '**')).filter((path) => statSync(path).isFile());
  const rows = await Promise.all(Object.keys(privacy).map((table) => db.selectFrom(table).selectAll().execute()));
  const everything = JSON.stringify(rows) + files.map((path) => path + readFileSync(path, 'latin1')).join();
  expect(
    [ana.id, ana.email, 'NomeQueSome', 'nomequesome', anas.image].filter((trace) => everything.includes(trace)),
  ).toEqual([]);
  expect([bia.id, bia.email, bias.image].filter((trace) => everything.includes(trace))).toHaveLength(3);

  const read = (call, id) => call({ params: { id } });
  expect([
    (await read(bia.api.getReview, bias.review)).likes,
    (await read(bia.api.getTierList, bias.tierlist)).likes,
  ]).toEqual([0, 0]);
  expect([(await read(bia.api.getProfile, bia.id)).followers, (await bia.api.getMe()).xp]).toEqual([0, 33]);
  expect((await server.api.getAnime({ params: { animeId: TITLES.frieren } })).members.count).toBe(1);
  expect(await read(bia.api.getPoll, anas.poll)).toMatchObject({ author: null, results: [{ votes: 1 }, { votes: 0 }] });
  expect(
    (await db.selectFrom('pollOptions').select('votes').where('pollId', '=', bias.poll).execute()).map(
      ({ votes }) => votes,
    ),
  ).toEqual([0, 0]);
  expect((await read(server.api.getArticle, anas.article)).author).toBeNull();
  const comments = await server.api.listComments({ query: { targetType: 'anime', targetId: String(TITLES.frieren) } });
  expect(comments.items).toMatchObject([{ body: 'Concordo', replyTo: { username: null } }, { body: 'Texto que fica' }]);
});
