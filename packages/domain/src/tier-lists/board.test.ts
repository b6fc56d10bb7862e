import { addByScore, addItems, EMPTY_BOARD, moveItem, removeTier, swapTiers } from './index.ts';

const item = (key) => ({ key, label: key });
const layout = ({ tiers, tray }) =>
  [
    ...tiers.map(({ label, items }) => `${label}:${items.map(({ key }) => key).join('')}`),
    tray.map(({ key }) => key).join(''),
  ].join(' ');
const board = addItems(addItems(EMPTY_BOARD, [...'abc'].map(item), 0), [...'cd'].map(item));

test('items move within and between zones, and are never doubled or lost', () => {
  expect(layout(board)).toBe('S:abc A: B: C: D: d');
  expect(layout(moveItem(moveItem(board, 'a', 0, 1), 'd', 0, 0))).toBe('S:dbac A: B: C: D: ');
  expect(layout(removeTier(swapTiers(board, 0, 1), 1))).toBe('A: B: C: D: dabc');
});

test('scores fill the tiers from the top', () => {
  const scored = Object.entries({ a: 10, b: 8, c: 6, d: 1 }).map(([key, score]) => ({ item: item(key), score }));
  expect(layout(addByScore(EMPTY_BOARD, scored))).toBe('S:a A: B:b C: D:cd ');
});
