import { formatAgo, formatDay, localDate } from './dates';

const now = new Date(2027, 0, 1, 0, 30).getTime();
const minutesAgo = (minutes) => now - minutes * 60_000;

test('the date is the local one, even late on 31 December', () => {
  expect([localDate(minutesAgo(120)), formatDay(minutesAgo(120), now), formatDay(now, now)]).toEqual([
    '2026-12-31',
    'ontem',
    'hoje',
  ]);
});

test('ages read as Brazilians write them', () => {
  expect([0, 5, 180, 1500, 3000].map((minutes) => formatAgo(minutesAgo(minutes), now))).toEqual([
    'agora',
    'há 5 min',
    'há 3 h',
    'há 1 dia',
    'há 2 dias',
  ]);
});
