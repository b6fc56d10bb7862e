import { changesBetween, findEditFault, nextEpisode, progressOf, xpOf } from './index.ts';
import { createWorld, mark, REMOVE, RESTORE, set, unmark } from './testing/world.ts';

function track(total, ...changes) {
  const world = createWorld(total);
  const phone = world
    .addDevice()
    .edit(...changes)
    .sync();
  const state = () => [world.entry().status, progressOf(world.entry(), world.total), xpOf(world.entry())];
  return { world, phone, state };
}

test('the first episode of a planned entry moves it to watching, for 1 XP', () => {
  const { world, state } = track(12, set({ status: 'planned' }), mark(1));
  expect([...state(), world.entry().startedAt]).toEqual(['watching', 1, 1, '2027-01-06']);
});

test('the last episode completes for 21 XP, and unmarking it takes them back', () => {
  const { world, phone, state } = track(12, mark(1, 11));
  phone.edit(mark(12)).sync();
  expect([...state(), world.entry().finishedAt]).toEqual(['completed', 12, 32, '2027-01-06']);
  phone.edit(unmark(12)).sync();
  expect([...state(), world.entry().finishedAt]).toEqual(['watching', 11, 11, null]);
});

test('choosing Completos marks everything; leaving keeps the marks', () => {
  const { world, phone, state } = track(12, set({ status: 'completed' }));
  expect(state()).toEqual(['completed', 12, 32]);
  phone.edit(set({ status: 'dropped' })).sync();
  expect([...state(), world.entry().finishedAt]).toEqual(['dropped', 12, 12, null]);
});

test.each([0, null])('with a total of %s, episode 865 gives 1 XP and completes nothing', (total) => {
  expect(track(total, mark(865)).state()).toEqual(['watching', 1, 1]);
});

test.each([{ score: 8 }, { favorite: true }])('%j adds an unlisted anime as planned', (fields) => {
  expect(track(12, set(fields)).world.entry()).toMatchObject({ removed: false, status: 'planned', ...fields });
});

test('a mark resumes a paused show, and an unmark adds nothing to the list', () => {
  expect(track(12, set({ status: 'paused' }), mark(1)).state()).toEqual(['watching', 1, 1]);
  expect(track(12, unmark(1)).world.entry().removed).toBe(true);
});

test.each([
  [[], 12, 1],
  [
    [
      [1, 2],
      [5, 5],
    ],
    12,
    6,
  ],
  [
    [
      [1, 2],
      [5, 12],
    ],
    12,
    3,
  ],
  [[[1, 12]], 12, null],
  [
    [
      [1, 3],
      [20, 20],
    ],
    12,
    4,
  ],
  [[[1, 9999]], null, null],
])('after %j of %s, "+1" marks %s', (watched, total, next) => {
  expect(nextEpisode({ watched }, total)).toBe(next);
});

describe('a catalog change', () => {
  test('leaves a completed entry completed when 12 becomes 13, until an episode edit', () => {
    const { world, phone, state } = track(12, mark(1, 12));
    world.total = 13;
    phone.edit(set({ score: 9 }), mark(5)).sync();
    expect(state()).toEqual(['completed', 12, 32]);
    phone.edit(mark(13)).sync();
    expect(state()).toEqual(['completed', 13, 33]);
  });

  test('keeps the marks and XP above a total that became known, without counting them', () => {
    const { world, phone, state } = track(null, mark(10, 15));
    phone.edit(mark(16));
    world.total = 12;
    phone.sync();
    expect([...state(), world.entry().watched]).toEqual(['watching', 3, 6, [[10, 16]]]);
  });

  test('refuses a mark above the total only when the device knew that total', () => {
    expect([undefined, 12, 13, null].map((total) => findEditFault({ change: mark(13), total }, 12))).toEqual([
      'Este anime tem só 12 episódios.',
      'Este anime tem só 12 episódios.',
      null,
      null,
    ]);
  });
});

describe('removal', () => {
  test('reverses the XP, and "Desfazer" restores everything after a sync', () => {
    const { world, phone } = track(12, mark(1, 12), set({ score: 9, favorite: true }));
    const before = world.entry();
    phone.edit(REMOVE).sync();
    expect(xpOf(world.entry())).toBe(0);
    expect(changesBetween(world.entry(), before)).toEqual([RESTORE]);
    phone.edit(RESTORE).sync();
    expect(world.entry()).toEqual({ ...before, updatedAt: world.now });
  });

  test('adding it again starts clean', () => {
    const { world, state } = track(12, mark(1, 5), set({ score: 9 }), REMOVE, mark(1));
    expect([...state(), world.entry().score]).toEqual(['watching', 1, 1, null]);
  });
});

test.each([mark(6), mark(1, 12), unmark(1, 5), set({ status: 'completed' })])('"Desfazer" takes back %j', (change) => {
  const { world, phone, state } = track(12, mark(1, 5), set({ status: 'paused' }));
  const before = world.entry();
  phone.edit(change).sync();
  phone.edit(...changesBetween(world.entry(), before)).sync();
  expect(state()).toEqual(['paused', 5, 5]);
});

test('a show finished on 31 December and synced on 2 January finished on 31 December', () => {
  const world = Object.assign(createWorld(1), { date: '2026-12-31' });
  const phone = world.addDevice().edit(mark(1));
  world.date = '2027-01-02';
  phone.sync();
  expect(world.entry().finishedAt).toBe('2026-12-31');
});
