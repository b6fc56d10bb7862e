import { device } from '../testing/device';

/** As after the app was killed: nothing in memory survives. */
async function launch(userId) {
  jest.resetModules();
  const store = await require('./device-store').openDeviceStore(userId);
  return { store, table: store.table('entries', ({ edits }) => edits) };
}

test('what was written is there after a restart, for that account alone, past 500 documents', async () => {
  const first = await launch('ana');
  await first.table.update(
    Array.from({ length: 600 }, (_, n) => String(n)),
    (_, id) => ({ id, edits: 0 }),
  );
  await first.table.update(['7'], (value) => ({ ...value, edits: 2 }));

  const [second, other] = [await launch('ana'), await launch('bia')];
  const all = [];
  await second.table.watch((values) => all.push(...values));
  expect([all.length, await second.table.unsent(), await other.table.unsent()]).toEqual([
    600,
    [{ id: '7', edits: 2 }],
    [],
  ]);
  await Promise.all([first, second, other].map(({ store }) => store.close()));
}, 120_000);

test('a write that the disk refuses rejects and changes nothing; simultaneous ones all count', async () => {
  const { store, table } = await launch('caio');
  const raise = () => table.update(['1'], (value) => ({ edits: (value?.edits ?? 0) + 1 }));
  await Promise.all([raise(), raise(), raise()]);
  device.isFull = true;
  await expect(raise()).rejects.toThrow('No space');
  device.isFull = false;
  expect(await table.get('1')).toEqual({ edits: 3 });
  await store.close();
}, 120_000);
