import { blankAnime } from '../catalog/index.ts';
import { DAY, HOUR, WEEK } from '../time/index.ts';
import { planReminders } from './index.ts';

/** A Saturday, 12:00 in São Paulo. */
const PREMIERE = Date.UTC(2027, 0, 9, 15);
const show = (status, watched = [], { id = 1, firstAt = PREMIERE } = {}) => ({
  animeId: id,
  anime: { ...blankAnime(id), episodes: 12, airing: { firstAt, lastAt: null, knownAt: firstAt } },
  entry: { status, watched },
});
const plan = (shows, now, more = {}) =>
  planReminders({ shows, now, episodes: true, polls: false, offsetAt: () => -3 * HOUR, ...more });
const episodesOf = (reminders) => reminders.map(({ body }) => Number(/\d+/.exec(body)));

test('an episode marked before its slot gets no reminder, and the next one does', () => {
  expect(episodesOf(plan([show('watching', [[1, 5]])], PREMIERE + 4 * WEEK - DAY))).toEqual([6, 7, 8]);
});

test('the finale is the last reminder', () => {
  expect(episodesOf(plan([show('watching')], PREMIERE + 11 * WEEK - HOUR))).toEqual([12]);
  expect(plan([show('watching')], PREMIERE + 12 * WEEK - HOUR)).toEqual([]);
});

test('a planned show is announced at its premiere only, and a shelved one never', () => {
  expect(episodesOf(plan([show('planned')], PREMIERE - DAY))).toEqual([1]);
  expect(plan([show('paused'), show('dropped'), show('completed')], PREMIERE - DAY)).toEqual([]);
});

test('a night episode waits for the morning of the device, once', () => {
  const night = [show('planned', [], { firstAt: PREMIERE + 11 * HOUR })];
  const morning = PREMIERE + 20 * HOUR;
  expect(plan(night, PREMIERE)[0].at).toBe(morning);
  expect(plan(night, morning - HOUR)[0].at).toBe(morning);
  expect(plan(night, morning + 1)).toEqual([]);
  expect(plan(night, PREMIERE, { offsetAt: () => 9 * HOUR })[0].at).toBe(PREMIERE + 11 * HOUR);
});

test('the soonest 64 are kept, each once', () => {
  const reminders = plan(
    Array.from({ length: 40 }, (_, n) => show('watching', [], { id: n + 1 })),
    PREMIERE - DAY,
  );
  expect(new Set(reminders.map(({ id }) => id)).size).toBe(64);
  expect(Math.max(...episodesOf(reminders))).toBe(2);
});

test('each kind has its switch', () => {
  const reminders = plan([show('watching')], PREMIERE - DAY, { episodes: false, polls: true });
  expect(reminders.map(({ at }) => at)).toEqual([PREMIERE + 2 * DAY]);
});
