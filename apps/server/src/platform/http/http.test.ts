import { routes } from '@anime/contract';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('OpenAPI describes every route', async () => {
  const { body } = await server.request('GET', '/openapi.json');
  const described = Object.values(body.paths).flatMap((path) => Object.values(path).map((call) => call.operationId));
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});

test('replies carry a policy that allows no inline or foreign script', async () => {
  const { status, headers } = await fetch(`${server.url}/health`);
  expect(status).toBe(200);
  expect(headers.get('content-security-policy')).toMatch(/default-src 'none';script-src 'self';/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test.each([
  ['cut-off JSON', '{"email":', 400, /malformado/],
  ['a poisoned prototype', '{"__proto__":{"role":"moderator"}}', 400, /malformado/],
  ['JSON of another type', '[]', 400, /objeto/],
  ['deep nesting', '['.repeat(30_000) + ']'.repeat(30_000), 400, /objeto/],
  ['too large a body', JSON.stringify({ email: 'a'.repeat(140_000) }), 413, /128 KB/],
])('%s is refused in Portuguese', async (_, body, status, message) => {
  const reply = await server.request('POST', '/auth/sign-in', { body });
  expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(message)]);
});

test.each([
  ['/auth/nothing', 404],
  ['/me/%E0%A4%A', 400],
])('the API answers %s with an error of its own shape', async (path, status) => {
  expect(await server.request('GET', path)).toMatchObject({ status, body: { code: expect.any(String) } });
});
