import { socketCloseCodes } from '@anime/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { say, startTestServer, TITLES } from '../../testing/index.ts';

const server = await startTestServer({ RATE_LIMITS: 'on' });
afterAll(() => server.stop());

async function join(options) {
  const member = await server.signUp(options);
  return { ...member, socket: await member.connect() };
}
const history = async ({ api }) => (await api.getChatMessages()).items.map(({ body }) => body);
const report = ({ api }, { id }) => api.report({ body: { targetType: 'chat', targetId: id, reason: 'spam' } });

test('1,000 emoji and markup arrive as they were typed, and visitors can read them', async () => {
  const [ana, bia] = [await join(), await join()];
  for (const body of ['😀'.repeat(1000), '<script>alert("x")</script>']) {
    await say(ana.socket, body);
    expect((await bia.socket.next('onMessageReceived')).message).toMatchObject({
      body,
      author: { username: ana.username, rank: 'Novato' },
    });
    expect((await history(server))[0]).toBe(body);
  }
});

test.each([
  ['a'.repeat(1001), /1\.000 caracteres/],
  [' \n ', /em branco/],
  ['a\0', /caractere de controle/],
])('a bad message gets a clear error (%#)', async (body, message) => {
  const [{ socket }, clientId] = [await join(), randomUUID()];
  socket.send({ type: 'sendMessage', clientId, body });
  expect(await socket.next('error')).toMatchObject({ clientId, message: expect.stringMatching(message) });
});

test('a message sent again after a restart is acknowledged and stored once', async () => {
  const ana = await join();
  const frame = { type: 'sendMessage', clientId: randomUUID(), body: 'só uma vez' };
  ana.socket.send(frame);
  await ana.socket.next('onMessageStored');
  await server.restart();
  const socket = await ana.connect();
  socket.send(frame);
  expect(await socket.next('onMessageStored')).toMatchObject({ clientId: frame.clientId });
  await say(socket, 'depois');
  expect(socket.events.filter(({ type }) => type === 'onMessageReceived')).toHaveLength(1);
  expect((await history(server)).slice(0, 3)).toEqual([
    'depois',
    'só uma vez',
    expect.not.stringMatching('só uma vez'),
  ]);
});

test('a flood is refused', async () => {
  const { socket } = await join();
  server.clock.freeze(Date.now());
  for (let n = 0; n < 11; n++) socket.send({ type: 'sendMessage', clientId: randomUUID(), body: `enchente ${n}` });
  expect(await socket.next('error')).toMatchObject({ code: 'rateLimited' });
  expect((await history(server))[0]).toBe('enchente 9');
});

test('a reply notifies, and quotes neither a spoiler nor, to who blocked them, a blocked member', async () => {
  const [ana, bia, caio] = [await join(), await join(), await join()];
  const [plain, spoiler] = [
    await say(ana.socket, 'oi'),
    await say(ana.socket, 'o final', { spoiler: { animeId: TITLES.frieren, episode: 14 } }),
  ];
  await caio.api.block({ params: ana });
  expect((await say(bia.socket, 'sério?', { replyTo: spoiler.id })).replyTo).toMatchObject({
    username: ana.username,
    excerpt: null,
  });
  await say(ana.socket, 'bloqueada');
  expect((await say(bia.socket, 'olá', { replyTo: plain.id })).replyTo.excerpt).toBe('oi');
  expect((await ana.socket.next('onNotification')).kind).toMatch(/reply|achievement/);

  await say(caio.socket, 'fim');
  const seen = caio.socket.events.flatMap(({ message }) => message ?? []).filter(({ seq }) => seq > spoiler.seq);
  expect(seen.map(({ body, replyTo }) => [body, replyTo?.username])).toEqual([
    ['sério?', null],
    ['olá', null],
    ['fim', undefined],
  ]);
  expect((await history(caio)).slice(0, 4)).toEqual(['fim', 'olá', 'sério?', 'enchente 9']);
});

test('three members hide a message live; a repeat, the author and a muted member do not count; once restored it stays', async () => {
  const [author, moderator] = [await join(), await join({ role: 'moderator' })];
  const others = await Promise.all([1, 2, 3, 4, 5, 6, 7].map(() => server.signUp()));
  const [message, staffs] = [await say(author.socket, 'compre já'), await say(moderator.socket, 'aviso da equipe')];
  await moderator.api.sanction({ params: others[0], body: { action: 'mute', hours: 1, reason: 'Teste' } });
  await expect(report(author, message)).rejects.toMatchObject({ code: 'reportingSelf' });
  for (const n of [0, 1, 1, 2]) await report(others[n], message);
  expect(await history(server)).toContain('compre já');

  await report(others[3], message);
  expect(await author.socket.next('onMessageHidden')).toMatchObject({ id: message.id });
  expect(await history(server)).not.toContain('compre já');
  expect((await moderator.api.listReports()).items).toMatchObject([
    { targetId: message.id, content: { text: 'compre já', hidden: true } },
  ]);

  await moderator.api.giveVerdict({
    body: { targetType: 'chat', targetId: message.id, action: 'restore', reason: 'Engano' },
  });
  for (const member of others.slice(4)) await Promise.all([report(member, message), report(member, staffs)]);
  expect((await history(server)).slice(0, 2)).toEqual(['aviso da equipe', 'compre já']);
});

test('a deleted account with an open socket is refused, and its messages lose their author', async () => {
  const ana = await join();
  await say(ana.socket, 'adeus');
  await ana.api.deleteMe({ body: { confirmation: 'EXCLUIR' } });
  ana.socket.send({ type: 'sendMessage', clientId: randomUUID(), body: 'fantasma' });
  expect(await ana.socket.closed).toBe(socketCloseCodes.signedOut);
  expect((await server.api.getChatMessages()).items[0]).toMatchObject({ body: 'adeus', author: null });
});
