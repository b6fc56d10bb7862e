import { socketCloseCodes } from '@anime/contract';
import { HOUR } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const moderator = await server.signUp({ role: 'moderator' });
const sanction = (params, body) => moderator.api.sanction({ params, body: { reason: 'Ofensas', ...body } });
const comment = ({ api }) => api.addComment({ body: { targetType: 'anime', targetId: '1', body: 'oi' } });

test('a ban ends sockets at once; the member is told why, appeals once, and is let back', async () => {
  const ana = await server.signUp();
  const socket = await ana.connect();
  await sanction(ana, { action: 'ban' });
  expect(await socket.closed).toBe(socketCloseCodes.banned);
  const [params] = (await ana.api.listNotices()).items;
  expect(params).toMatchObject({ action: 'ban', reason: 'Ofensas' });
  expect(params).not.toHaveProperty('staff');

  await ana.api.appeal({ params, body: { text: 'Foi engano' } });
  await expect(ana.api.appeal({ params, body: { text: 'De novo' } })).rejects.toMatchObject({ code: 'notAppealable' });
  expect((await moderator.api.listAudit({ query: { appealed: true } })).items).toMatchObject([
    { appeal: 'Foi engano' },
  ]);
  await moderator.api.answerAppeal({ params, body: { granted: true, reason: 'Era mesmo' } });
  expect((await comment(ana)).body).toBe('oi');
  expect((await moderator.api.listAudit()).items).toMatchObject([
    { action: 'unban', staff: { id: moderator.id } },
    { action: 'ban', appealState: 'granted' },
  ]);
});

test('a mute stops publishing but not the list, and ends by itself; exclusion and roles take effect', async () => {
  const bia = await server.signUp();
  await sanction(bia, { action: 'mute', hours: 2 });
  await expect(comment(bia)).rejects.toMatchObject({ code: 'muted' });
  await bia.api.markEpisode({ params: { animeId: 1, episode: 1 } });
  server.clock.advance(2 * HOUR);
  await comment(bia);
  await sanction(bia, { action: 'exclude' });
  await sanction(bia, { action: 'role', role: 'editor' });
  expect([(await server.api.getRanking()).items, (await bia.api.getMe()).role]).toEqual([[], 'editor']);
  await expect(sanction(moderator, { action: 'role', role: 'member' })).rejects.toMatchObject({
    code: 'sanctioningSelf',
  });
});
