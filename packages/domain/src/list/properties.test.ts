import * as fc from 'fast-check';
import { contains, countOf, intersect, LIST_STATUSES, progressOf, subtract, union } from './index.ts';
import { createWorld, mark, REMOVE, RESTORE, set, unmark } from './testing/world.ts';

const holds = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 500 });

const episode = fc.integer({ min: 1, max: 8 });
const range = fc.tuple(episode, episode).map(([a, b]) => [Math.min(a, b), Math.max(a, b)]);
const total = fc.constantFrom(null, 4, 6, 8);
const change = fc.oneof(
  { weight: 3, arbitrary: range.map(([from, to]) => mark(from, to)) },
  range.map(([from, to]) => unmark(from, to)),
  fc.constantFrom(...Object.keys(LIST_STATUSES)).map((status) => set({ status })),
  fc.record({ score: episode, favorite: fc.boolean() }).map(set),
  fc.constantFrom(REMOVE, RESTORE),
);
const device = fc.nat(2);
const history = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ device, change }) },
    fc.record({ device, network: fc.constantFrom('sync', 'send') }),
    fc.record({ total }),
  ),
  { maxLength: 40, size: 'max' },
);

function play(steps) {
  const world = createWorld(6);
  const devices = [0, 9e6, -9e6].map(world.addDevice);
  const sent = [];
  for (const step of steps) {
    if (step.change) devices[step.device].edit(step.change);
    else if (step.network === 'send') sent.push([step.device, devices[step.device].send()]);
    else if (step.network) devices[step.device].sync();
    else world.total = step.total;
  }
  for (const each of [...devices, ...devices]) each.sync();
  return { world, devices, sent };
}

test('ranges behave as a plain set', async () => {
  const members = (ranges) => [1, 2, 3, 4, 5, 6, 7, 8].filter((n) => contains(ranges, n));
  await holds(fc.array(range), fc.array(range), (rawA, rawB) => {
    const [a, b] = [union(rawA), union(rawB)];
    expect(members(union(a, b))).toEqual(members([...rawA, ...rawB]));
    expect(members(subtract(a, b))).toEqual(members(rawA).filter((n) => !contains(rawB, n)));
    expect(members(intersect(a, b))).toEqual(members(rawA).filter((n) => contains(rawB, n)));
    expect(countOf(a)).toBe(members(rawA).length);
    expect(union(subtract(a, b))).toEqual(subtract(a, b));
  });
});

test('three devices converge, through lost replies, removals and changing totals', async () => {
  await holds(history, (steps) => {
    const { world, devices } = play(steps);
    for (const each of devices) expect(each.view()).toEqual(world.entry());
  });
});

test('replays are harmless', async () => {
  await holds(history, (steps) => {
    const { world, devices, sent } = play(steps);
    const settled = world.entry();
    for (const [n, edits] of sent) devices[n].deliver(edits);
    expect(world.entry()).toEqual(settled);
  });
});

test('with a steady total, completed means all watched, and XP is one per episode plus the completion', async () => {
  await holds(history, (steps) => {
    const entry = play(steps.filter((step) => 'device' in step)).world.entry();
    const isCompleted = entry.status === 'completed';
    expect(entry.earned).toEqual(intersect(entry.watched, [[1, 6]]));
    expect([entry.earnedCompletion, entry.finishedAt !== null]).toEqual([isCompleted, isCompleted]);
    expect(!isCompleted || progressOf(entry, 6) === 6).toBe(true);
  });
});

test('edits to different cells all survive, in any order of syncs', async () => {
  const cells = [mark(1), mark(3), mark(5), set({ score: 7 }), set({ favorite: true }), set({ private: true })];
  const turn = fc.record({ device, syncing: fc.option(device) });
  await holds(
    fc.shuffledSubarray(cells, { minLength: 6 }),
    fc.array(turn, { minLength: 6, maxLength: 6 }),
    (changes, turns) => {
      const steps = turns.flatMap(({ device, syncing }, n) => [
        { device, change: changes[n] },
        ...(syncing === null ? [] : [{ device: syncing, network: 'sync' }]),
      ]);
      expect(play(steps).world.entry()).toMatchObject({
        watched: [
          [1, 1],
          [3, 3],
          [5, 5],
        ],
        score: 7,
        favorite: true,
        private: true,
      });
    },
  );
});

test("one device's optimistic view is the server's answer", async () => {
  await holds(total, fc.array(fc.array(change, { maxLength: 5 })), (known, bursts) => {
    const world = createWorld(known);
    const phone = world.addDevice();
    for (const changes of bursts) {
      const hoped = phone.edit(...changes).view();
      expect(phone.sync().view()).toEqual(hoped);
    }
  });
});
