import { DAY } from '@anime/domain/time';
import ICAL from 'ical.js';
import { afterAll, expect, test } from 'vitest';
import { markByDevice, startTestServer, TITLES } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const fetchFeed = (url) => fetch(server.url + new URL(url).pathname);
async function eventsOf(url) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetchFeed(url)).text()));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test('the feed holds the unmarked episodes, with titles as text, until its address is replaced or revoked', async () => {
  const ana = await server.signUp({ role: 'editor' });
  const [animeId, titlePt] = [TITLES.onePunchMan, 'Ação; END:VEVENT, \\n'];
  const airsAt = Math.floor((server.context.now() + DAY) / 1000) * 1000;
  await ana.api.correctAnime({ params: { animeId }, body: { titlePt, anchors: [{ episode: 3, airsAt }] } });
  await markByDevice(ana, animeId);
  const first = await ana.api.createCalendar();

  const [event] = await eventsOf(first.url);
  expect([event.summary, event.startDate.toJSDate().getTime()]).toEqual([
    `${titlePt}: Episódio 4 (previsto)`,
    airsAt + 7 * DAY,
  ]);

  const second = await ana.api.createCalendar();
  expect((await fetchFeed(first.url)).status).toBe(404);
  await server.context.db.updateTable('listEntries').set({ private: 1 }).execute();
  expect(await eventsOf(second.url)).toEqual([]);
  await ana.api.revokeCalendar();
  expect([(await fetchFeed(second.url)).status, await ana.api.getCalendarState()]).toEqual([404, { active: false }]);
});
