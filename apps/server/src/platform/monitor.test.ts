import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startFakeService, startTestServer } from '../testing/index.ts';

test('an error during sign-in reaches Sentry with no password, token or address; without Sentry nothing changes', async () => {
  const sentry = await startFakeService(() => ({ body: {} }));
  const server = await startTestServer({
    SENTRY_DSN: `${sentry.url.replace('//', '//chave@')}/1`,
    LOG_LEVEL: 'silent',
  });
  const { email, password, token } = await server.signUp();
  await sql`alter table "sessions" drop column "device"`.execute(server.context.db);
  const signIn = () => server.request('POST', '/auth/sign-in', { token, body: { email, password } });

  expect(await signIn()).toEqual({
    status: 500,
    body: { code: 'internal', message: 'Algo deu errado do nosso lado. Tente de novo.' },
  });
  await expect.poll(() => sentry.calls.length, { timeout: 20_000 }).toBe(1);
  expect(sentry.calls[0].body).toContain('stacktrace');
  for (const secret of [email, password, token, '127.0.0.1']) expect(sentry.calls[0].body).not.toContain(secret);
  sentry.stop();
  expect((await signIn()).status).toBe(500);
  await server.stop();
});
