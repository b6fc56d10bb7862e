import { HOUR } from '@anime/domain/time';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { startFakeService, startTestServer } from '../../testing/index.ts';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, _, done) => simpleParser(stream).then((mail) => inbox.push(mail) && done()),
});
await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
const [keys, strangers] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const jwk = { ...(await exportJWK(keys.publicKey)), kid: 'k', alg: 'RS256' };
const google = await startFakeService(() => ({ body: { keys: [jwk] } }));
const server = await startTestServer({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  GOOGLE_CLIENT_IDS: 'web, ios',
  GOOGLE_KEYS_URL: google.url,
});
afterAll(() => server.stop().then(() => [google.stop(), smtp.close()]));

function idTokenOf(claims, key = keys.privateKey) {
  const usual = {
    iss: 'https://accounts.google.com',
    aud: 'web',
    exp: server.context.now() / 1000 + 600,
    sub: '1',
    email: 'g@exemplo.test',
    email_verified: true,
  };
  return new SignJWT({ ...usual, ...claims }).setProtectedHeader({ alg: 'RS256', kid: 'k' }).sign(key);
}
const withGoogle = async (claims, newMember) =>
  (await server.api.signInWithGoogle({ body: { idToken: await idTokenOf(claims), newMember } })).session;
async function secretSentTo(email, path) {
  await server.settle();
  return inbox.findLast((mail) => mail.to.text === email && mail.text.includes(path)).text.match(/http\S+\/(\S+)/)[1];
}
async function resetSecret({ email }) {
  await server.api.forgotPassword({ body: { email } });
  return secretSentTo(email, '/nova-senha/');
}
const reset = (secret) => server.api.resetPassword({ body: { secret, password: 'outra senha' } });

test.each([
  [{ aud: 'outro-app' }],
  [{ iss: 'https://exemplo.test' }],
  [{ exp: 1 }],
  [{ exp: undefined }],
  [{ email_verified: false }],
  [{}, strangers.privateKey],
])('a Google token with %j, or a wrong signature, is refused', async (claims, key) => {
  await expect(server.api.signInWithGoogle({ body: { idToken: await idTokenOf(claims, key) } })).rejects.toMatchObject({
    code: 'googleRefused',
  });
});

test('a new Google member chooses a name, and is then known by their subject', async () => {
  expect(await withGoogle({})).toBeNull();
  const { user } = await withGoogle({}, { username: 'gabi', adult: false, acceptTerms: true });
  expect(user).toMatchObject({ emailVerified: true, publicActivity: false });
  expect((await withGoogle({ iss: 'accounts.google.com', aud: 'ios', email: 'novo@exemplo.test' })).user.id).toBe(
    user.id,
  );
});

test('Google is linked only from a session, and a reset on an unverified address drops the link', async () => {
  const ana = await server.signUp();
  const claims = { sub: '2', email: ana.email };
  await expect(withGoogle(claims)).rejects.toMatchObject({ code: 'googleEmailTaken' });
  await ana.api.linkGoogle({ body: { idToken: await idTokenOf(claims) } });
  expect((await withGoogle(claims)).user.id).toBe(ana.id);
  expect((await reset(await resetSecret(ana))).user).toMatchObject({ hasGoogle: false, emailVerified: true });
});

test('a reset link arrives by SMTP, works once and for an hour, and ends every session; strangers get the same reply', async () => {
  const ana = await server.signUp();
  const ask = (email) => server.request('POST', '/auth/forgot-password', { body: { email } });
  expect(await ask('ninguem@exemplo.test')).toEqual(await ask(ana.email));
  const old = await resetSecret(ana);
  server.clock.advance(HOUR);
  await expect(reset(old)).rejects.toMatchObject({ code: 'linkExpired' });
  const secret = await resetSecret(ana);
  await reset(secret);
  await expect(reset(secret)).rejects.toMatchObject({ code: 'linkExpired' });
  await expect(ana.api.getMe()).rejects.toMatchObject({ status: 401 });
  expect((await server.api.signIn({ body: { email: ana.email, password: 'outra senha' } })).user.id).toBe(ana.id);
  expect(inbox.map((mail) => mail.to.text)).not.toContain('ninguem@exemplo.test');
});

test('changing the address needs the password, voids old links and is verified anew', async () => {
  const ana = await server.signUp();
  const [stale, email] = [await resetSecret(ana), 'nova@exemplo.test'];
  await expect(ana.api.changeEmail({ body: { email, currentPassword: 'errada' } })).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  await ana.api.changeEmail({ body: { email, currentPassword: ana.password } });
  await expect(reset(stale)).rejects.toMatchObject({ code: 'linkExpired' });
  await server.api.verifyEmail({ body: { secret: await secretSentTo(email, '/confirmar-email/') } });
  expect(await ana.api.getMe()).toMatchObject({ email, emailVerified: true });
});

test('a member ends one session, and a new password ends the rest', async () => {
  const ana = await server.signUp();
  for (let n = 0; n < 2; n++) await server.api.signIn({ body: ana });
  const sessions = async () => (await ana.api.listSessions()).items;
  await ana.api.endSession({ params: (await sessions())[0] });
  expect(await sessions()).toHaveLength(2);
  await ana.api.changePassword({ body: { currentPassword: ana.password, password: 'outra senha' } });
  expect(await sessions()).toMatchObject([{ current: true }]);
});
