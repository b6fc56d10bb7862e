import { describeSeason, seasonAt, shiftSeason } from '../catalog/index.ts';
import { DAY, WEEK } from '../time/index.ts';
import { airingsBetween, episodesBehind, weekOf } from './index.ts';

const at = Date.parse;
const show = (first, more = {}, airing = {}) => ({
  episodes: 12,
  anchors: [],
  airing: { firstAt: at(first), lastAt: null, knownAt: at(first), ...airing },
  ...more,
});
const localTime = (instant, timeZone) =>
  new Date(instant).toLocaleTimeString('pt-BR', { timeZone, timeStyle: 'short' });

test.each([
  ['2027-01-12T16:59Z', 'America/Sao_Paulo', 'tuesday', '13:59'],
  ['2027-01-09T01:30+09:00', 'America/Sao_Paulo', 'friday', '13:30'],
  ['2027-01-09T01:30+09:00', 'America/Manaus', 'friday', '12:30'],
])('an episode at %s is, in %s, under %s at %s', (instant, zone, day, time) => {
  const [slot] = weekOf([show(instant)], at('2027-01-07T12:00Z'), zone);
  expect([slot.day, localTime(slot.airsAt, zone), slot.episode]).toEqual([day, time, 1]);
});

test('at 20:00 in São Paulo, an episode at 22:30 is today although it is tomorrow in UTC', () => {
  const week = weekOf([show('2027-01-06T22:30-03:00')], at('2027-01-06T20:00-03:00'), 'America/Sao_Paulo');
  expect(week).toMatchObject([{ daysAhead: 0, day: 'wednesday', estimated: true }]);
});

test('the season after fall 2026 is winter 2027, and back again', () => {
  const winter = shiftSeason({ season: 'fall', year: 2026 }, 1);
  expect([winter, shiftSeason(winter, -1)]).toEqual([seasonAt(at('2027-01-06')), { season: 'fall', year: 2026 }]);
  expect(describeSeason(winter.season, winter.year)).toBe('Inverno 2027 (jan-mar)');
});

test("old data keeps the long-running series, without a number, and drops last spring's", () => {
  const knownAt = at('2026-04-29');
  const titles = [
    show('2026-04-05T15:00Z', { episodes: null }, { knownAt }),
    show('1996-01-08T10:00Z', { episodes: null }, { knownAt }),
  ];
  expect(weekOf(titles, at('2027-01-06T12:00Z'), 'UTC')).toMatchObject([{ day: 'monday', episode: null }]);
});

describe("staff's anchors", () => {
  const first = at('2027-01-05T15:00Z');
  const weeks = (anchors, episodes = 4) =>
    airingsBetween(show('2027-01-05T15:00Z', { episodes, anchors }), 0, first + 99 * WEEK).map((slot) => [
      slot.episode,
      (slot.airsAt - first) / WEEK,
    ]);

  test('postpone an episode and all that follow', () => {
    expect(weeks([{ episode: 3, airsAt: first + 3 * WEEK }])).toEqual([
      [1, 0],
      [2, 1],
      [3, 3],
      [4, 4],
    ]);
  });

  test('renumber a slot', () => {
    expect(weeks([{ episode: 4, airsAt: first + WEEK }], 5)).toEqual([
      [1, 0],
      [4, 1],
      [5, 2],
    ]);
  });
});

test('episodes behind count only while the show airs', () => {
  const anime = show('2027-01-05T15:00Z');
  expect([4, 60].map((weeks) => episodesBehind(anime, 2, anime.airing.firstAt + weeks * WEEK + DAY))).toEqual([3, 0]);
});
