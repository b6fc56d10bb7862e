import { DAY } from '../time/index.ts';
import { xpOf } from './index.ts';
import { createWorld, mark, REMOVE, RESTORE, set, unmark } from './testing/world.ts';

function twoDevices(total, ...shared) {
  const world = createWorld(total);
  const [phone, tablet] = [world.addDevice(), world.addDevice()];
  phone.edit(...shared).sync();
  tablet.sync();
  return { world, phone, tablet };
}

describe.each(['phone', 'tablet'])('when the %s reconnects first', (first) => {
  function race(total, shared, play) {
    const { world, ...devices } = twoDevices(total, ...shared);
    play(devices.phone, devices.tablet);
    devices[first].sync();
    for (const device of [devices.phone, devices.tablet, devices.phone]) device.sync();
    expect(devices.phone.view()).toEqual(devices.tablet.view());
    return world.entry();
  }

  test('marks to 65 on one and to 70 on the other give 70', () => {
    const entry = race(100, [mark(1, 60)], (phone, tablet) => [tablet.edit(mark(1, 70)), phone.edit(mark(1, 65))]);
    expect([entry.watched, xpOf(entry)]).toEqual([[[1, 70]], 70]);
  });

  test('the later score wins, and the other fields survive', () => {
    const entry = race(12, [mark(1)], (phone, tablet) => [
      phone.edit(set({ score: 6, favorite: true })),
      tablet.edit(set({ score: 9 })),
    ]);
    expect(entry).toMatchObject({ score: 9, favorite: true });
  });

  test('two halves of a season complete it once', () => {
    const entry = race(12, [mark(1)], (phone, tablet) => [phone.edit(mark(2, 6)), tablet.edit(mark(6, 12))]);
    expect([entry.status, xpOf(entry)]).toEqual(['completed', 32]);
  });

  test('a later unmark keeps Completos from completing', () => {
    const entry = race(12, [mark(1, 3)], (phone, tablet) => [
      phone.edit(set({ status: 'completed' })),
      tablet.edit(unmark(2)),
    ]);
    expect([entry.status, entry.watched, xpOf(entry)]).toEqual([
      'watching',
      [
        [1, 1],
        [3, 12],
      ],
      11,
    ]);
  });

  test('an earlier mark does not undo a later "Abandonados"', () => {
    const entry = race(12, [mark(1)], (phone, tablet) => [
      phone.edit(mark(2)),
      tablet.edit(set({ status: 'dropped' })),
    ]);
    expect([entry.status, entry.watched]).toEqual(['dropped', [[1, 2]]]);
  });

  test('a mark after an unseen removal brings the entry back whole', () => {
    const entry = race(12, [mark(1, 5), set({ score: 8 })], (phone, tablet) => [
      phone.edit(REMOVE),
      tablet.edit(mark(6)),
    ]);
    expect(entry).toMatchObject({ removed: false, score: 8, watched: [[1, 6]] });
  });

  test('a mark before it does not', () => {
    expect(race(12, [mark(1, 5)], (phone, tablet) => [tablet.edit(mark(6)), phone.edit(REMOVE)]).removed).toBe(true);
  });

  test('but "Desfazer" brings that mark back too', () => {
    const entry = race(12, [mark(1, 5)], (phone, tablet) => [tablet.edit(mark(6)), phone.edit(REMOVE).edit(RESTORE)]);
    expect([entry.watched, xpOf(entry)]).toEqual([[[1, 6]], 6]);
  });

  test('and it stays out of an entry that was started clean', () => {
    const entry = race(12, [mark(1, 5)], (phone, tablet) => [tablet.edit(mark(6)), phone.edit(REMOVE).edit(mark(1))]);
    expect(entry.watched).toEqual([[1, 1]]);
  });
});

test('an old edit that arrives again changes nothing', () => {
  const { world, phone } = twoDevices(12, mark(1));
  const first = phone.edit(mark(2)).send();
  phone.sync().edit(unmark(2)).sync().deliver(first);
  expect([world.entry().watched, xpOf(world.entry())]).toEqual([[[1, 1]], 1]);
});

test('a device with unsent edits still takes in what it pulls', () => {
  const { phone, tablet } = twoDevices(12, mark(1));
  tablet.edit(set({ score: 7 })).sync();
  phone.edit(mark(2)).send();
  expect(phone.edit(mark(3)).sync().view()).toMatchObject({ score: 7, watched: [[1, 3]] });
});

test.each([-365 * DAY, 365 * DAY])('a clock that is off by %i ms neither wins nor loses by it', (skew) => {
  const world = createWorld(12);
  const [wrong, right] = [world.addDevice(skew), world.addDevice()];
  wrong.edit(set({ score: 1 }));
  right.edit(set({ score: 2, favorite: false })).sync();
  wrong.edit(set({ favorite: true })).sync();
  expect(world.entry()).toMatchObject({ score: 2, favorite: true });
});
