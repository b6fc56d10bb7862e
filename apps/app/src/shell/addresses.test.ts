import { pagePaths, routes, SOCKET_PATH } from '@anime/contract';
import { SCREENS } from './screens';

const rootOf = (path) => path.split('/').find(Boolean);

test('no page shares its first segment with the API', () => {
  const taken = [
    'assets',
    'openapi.json',
    rootOf(SOCKET_PATH),
    ...Object.values(routes).map(({ path }) => rootOf(path)),
  ];
  expect(SCREENS.filter(({ path }) => taken.includes(rootOf(path)))).toEqual([]);
});

test.each(Object.entries(pagePaths))("the server's link to a %s opens a screen", (_, pathOf) => {
  expect(SCREENS.map(({ path }) => `/${path.replace(/:\w+/, '7')}`)).toContain(pathOf('7'));
});

test.each(['name', 'path'])('every screen has a %s of its own', (key) => {
  expect(new Set(SCREENS.map((screen) => screen[key])).size).toBe(SCREENS.length);
});
