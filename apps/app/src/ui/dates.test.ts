import { formatAgo, formatDay, localDate, parseDateTime } from './dates';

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

test.each(['5/2/2027 14:00', ' 05-02-27, 14h ', '05.02.2027 às 14h00', '2027-02-05T14:00'])(
  '%j is 5 February at 14:00',
  (text) => {
    expect(parseDateTime(text)).toBe(new Date(2027, 1, 5, 14).getTime());
  },
);

test.each(['31/02/2027 14:00', '02/25/2027 14:00', '05/02/2027 25:00', '05/02/2027', ''])(
  '%j is no date and time',
  (text) => {
    expect(parseDateTime(text)).toBeNull();
  },
);
