import { countOf, xpOf } from '../list/index.ts';
import { distinctRows, fromHundredPoints, mapRow, partialDate } from './index.ts';

const row = (changes) => ({
  malId: 1,
  title: 'X',
  status: 'watching',
  progress: 1,
  total: null,
  score: null,
  startedAt: null,
  finishedAt: null,
  private: false,
  ...changes,
});
const map = (changes, destination) =>
  mapRow(row(changes), { includeAll: false, isListed: false, catalogTotal: 12, now: 1, ...destination });

test.each([
  [{ status: 'paused', malId: null }, {}, 'skipped'],
  [{ status: 'dropped' }, {}, 'skipped'],
  [{ status: 'repeating' }, {}, 'skipped'],
  [{ status: 'unknown' }, { includeAll: true }, 'skipped'],
  [{ status: 'paused', malId: null }, { includeAll: true }, 'unmatched'],
  [{ malId: null }, { isListed: true }, 'unmatched'],
  [{}, { isListed: true }, 'skipped'],
])('%j into %j is %s, with a reason', (changes, destination, outcome) => {
  expect(map(changes, destination)).toEqual({ outcome, notes: [expect.any(String)] });
});

test.each([
  [{}, { catalogTotal: null }, 'watching', 1, 0],
  [{ status: 'completed', progress: 3 }, {}, 'completed', 12, 1],
  [{ status: 'completed', progress: 0, total: 24 }, { catalogTotal: null }, 'completed', 24, 1],
  [{ progress: 30 }, {}, 'completed', 12, 2],
  [{ progress: 12 }, {}, 'completed', 12, 1],
  [{ status: 'planned', progress: 4 }, {}, 'planned', 4, 0],
  [{ status: 'dropped', progress: 12 }, { includeAll: true }, 'dropped', 12, 0],
  [{ status: 'repeating', progress: 2 }, { includeAll: true }, 'completed', 12, 2],
  [{ progress: 50_000 }, { catalogTotal: null }, 'watching', 9999, 1],
  [{ progress: 6, total: 6 }, { catalogTotal: undefined }, 'completed', 6, 2],
])('%j into %j is %s at %i, with %i notes and no XP', (changes, destination, status, progress, noteCount) => {
  const { entry, notes } = map(changes, destination);
  expect([entry.status, countOf(entry.watched), notes.length, xpOf(entry)]).toEqual([status, progress, noteCount, 0]);
});

test('100-point scores become 1 to 10, and 0 none', () => {
  expect([0, null, 1, 44, 45, 80, 100].map(fromHundredPoints)).toEqual([null, null, 1, 4, 5, 8, 10]);
});

test('a date keeps what is known of it', () => {
  const dates = [
    [2020, 3, 9],
    [2020, 3, 0],
    [2020, 0, 9],
    [0, 3, 9],
    [2021, 2, 30],
  ].map((parts) => partialDate(...parts));
  expect(dates).toEqual(['2020-03-09', '2020-03', '2020', null, '2021-02']);
});

test('either id repeats a row, and rows without ids never do', () => {
  const rows = [
    { sourceId: 1 },
    { sourceId: 2 },
    { sourceId: 3, malId: null },
    { sourceId: 3, malId: null },
    { malId: null },
    { malId: null },
  ];
  expect(distinctRows(rows.map(row)).map(({ sourceId }) => sourceId)).toEqual([1, 3, undefined, undefined]);
});
