import { DAY } from '@anime/domain/time';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const logged = [];
const server = await startTestServer(
  { RATE_LIMITS: 'on' },
  pino({ level: 'debug' }, { write: (line) => logged.push(line) }),
);
afterAll(() => server.stop());

const form = (changes) => ({
  email: 'a@exemplo.test',
  password: 'oito-letras',
  username: 'João',
  adult: true,
  acceptTerms: true,
  ...changes,
});
const signUp = (changes) => server.request('POST', '/auth/sign-up', { body: form(changes) });

test('a member signs up, signs in as they type their address, and signs out of one session', async () => {
  const { body: first } = await signUp({ email: ' Ana@Exemplo.test ', username: ' Ana ' });
  expect(first.user).toMatchObject({
    username: 'Ana',
    email: 'ana@exemplo.test',
    role: 'member',
    xp: 0,
    rank: 'Novato',
  });

  const second = await server.api.signIn({ body: { email: 'ANA@exemplo.test ', password: 'oito-letras' } });
  expect((await server.request('POST', '/auth/sign-out', first)).status).toBe(204);
  expect((await server.request('GET', '/me', first)).status).toBe(401);
  expect((await server.request('GET', '/me', second)).body).toEqual(first.user);
});

test('names are unique whatever their case or accents, even when asked for at once', async () => {
  const names = ['João', 'JOAO', 'joão', 'Joa\u0303o'];
  const replies = await Promise.all(names.map((username, n) => signUp({ username, email: `j${n}@exemplo.test` })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(replies.find(({ status }) => status === 409).body.fields).toEqual({
    username: 'Este nome de usuário já está em uso.',
  });
});

test('a taken address is named as the cause', async () => {
  const { email } = await server.signUp();
  expect((await signUp({ email: email.toUpperCase(), username: 'outro' })).body.code).toBe('emailTaken');
});

test.each([
  ['email', 'sem-arroba'],
  ['password', 'curta'],
  ['username', 'ab'],
  ['username', 'com espaço'],
  ['username', 'nul\0nul'],
  ['adult', undefined],
  ['acceptTerms', false],
])('a bad %s (%j) gets an error on that field', async (field, value) => {
  const { status, body } = await signUp({ [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('activity starts public for adults and private for minors, and can be switched', async () => {
  const [adult, minor] = [await server.signUp(), await server.signUp({ adult: false })];
  expect([adult.publicActivity, minor.publicActivity]).toEqual([true, false]);
  await adult.api.updateMe({ body: { publicActivity: false } });
  expect((await adult.api.getMe()).publicActivity).toBe(false);
});

test('neither the database nor the log holds a password, a token or a network address', async () => {
  const { token, password, email, api } = await server.signUp();
  await api.getMe();
  const { db } = server.context;
  const rows = await Promise.all(
    ['users', 'sessions', 'rateLimits'].map((table) => db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).toContain('$argon2id$');
  expect(logged.join()).toContain('/auth/sign-up');
  for (const secret of [token, password, '127.0.0.1']) expect(JSON.stringify([rows, logged])).not.toContain(secret);
  expect(logged.join()).not.toContain(email);
});

test('guessing one account is throttled, while its neighbours on the same address still sign in', async () => {
  const [victim, neighbour] = [await server.signUp(), await server.signUp()];
  const guess = () => server.request('POST', '/auth/sign-in', { body: { email: victim.email, password: 'errada' } });
  for (let n = 0; n < 10; n++) expect((await guess()).body.code).toBe('wrongCredentials');
  expect((await guess()).status).toBe(429);
  expect((await server.api.signIn({ body: neighbour })).user.id).toBe(neighbour.id);

  server.clock.advance(DAY);
  expect((await server.api.signIn({ body: victim })).user.id).toBe(victim.id);
});

test('a session lasts while it is used, and ends after 180 idle days', async () => {
  const [active, idle] = [await server.signUp(), await server.signUp()];
  server.clock.advance(100 * DAY);
  await active.api.getMe();
  server.clock.advance(100 * DAY);
  expect((await active.api.getMe()).id).toBe(active.id);
  await expect(idle.api.getMe()).rejects.toMatchObject({ status: 401 });
});
