import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { publishEverything, reactTo, runCommand, startTestServer } from '../testing/index.ts';

const folder = mkdtempSync(join(tmpdir(), 'anime-backup-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function start(settings = {}) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.stop());
  return server;
}

async function startCommunity(settings = {}) {
  const server = await start(settings);
  const [ana, bia] = [await server.signUp({ role: 'editor' }), await server.signUp({ role: 'editor' })];
  const [anas, bias] = [await publishEverything(ana, 'Olá\u2028🎌'), await publishEverything(bia, 'Oi')];
  await reactTo(ana, bias);
  await reactTo(bia, anas);
  await server.settle();
  return { server, ana, bia, anas, bias };
}

const exportOf = async (server, { token }) => {
  const { status, body } = await server.request('GET', '/me/export', { token });
  expect(status).toBe(200);
  return Object.entries<object[]>(body).map(([table, rows]) => [table, rows.map((row) => JSON.stringify(row)).sort()]);
};

test('a backup made while serving gives another server the same data and media', async () => {
  const [{ server, ana, anas }, other, file] = [await startCommunity(), await start(), join(folder, 'same')];
  expect(await runCommand(server.env, 'backup', file)).toMatchObject({ failed: false });
  expect((await runCommand(server.env, 'backup', file)).output).toContain('já existe');
  await other.restart(async () =>
    expect(await runCommand(other.env, 'restore', file)).toMatchObject({ failed: false }),
  );
  expect(await exportOf(other, ana)).toEqual(await exportOf(server, ana));
  expect(await other.request('GET', `/media/${anas.image}`)).toEqual(
    await server.request('GET', `/media/${anas.image}`),
  );
}, 120_000);

test('restore overwrites only when told, never with a damaged file, and keeps a deleted account deleted', async () => {
  const [{ server, ana, bia, bias }, file] = [await startCommunity(), join(folder, 'deleted')];
  await runCommand(server.env, 'backup', file);
  await bia.api.deleteMe({ body: { confirmation: 'EXCLUIR' } });
  await server.settle();
  const late = await server.signUp();
  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -200));
  writeFileSync(
    `${file}.short`,
    gzipSync(
      String(gunzipSync(readFileSync(file)))
        .split('\n')
        .slice(0, 3)
        .join('\n'),
    ),
  );

  await server.restart(async () => {
    expect((await runCommand(server.env, 'restore', file)).output).toContain('já tem membros');
    expect((await runCommand(server.env, 'restore', `${file}.cut`, '--overwrite')).output).toContain('danificado');
    expect((await runCommand(server.env, 'restore', `${file}.short`, '--overwrite')).output).toContain('incompleto');
  });
  expect((await late.api.getMe()).id).toBe(late.id);

  await server.restart(() => runCommand(server.env, 'restore', file, '--overwrite'));
  await server.settle();
  expect(await server.context.db.selectFrom('users').select('id').execute()).toEqual([{ id: ana.id }]);
  expect(existsSync(join(server.env.DATA_DIR, 'media', bias.image))).toBe(false);
}, 120_000);

test.runIf(process.env.TEST_POSTGRES_URL)(
  'copy-database moves a SQLite community to PostgreSQL, once',
  async () => {
    const [{ server, ana }, target] = [await startCommunity({ DATABASE_URL: undefined }), await start()];
    const env = { ...target.env, DATA_DIR: server.env.DATA_DIR };
    await target.restart(async () => expect(await runCommand(env, 'copy-database')).toMatchObject({ failed: false }));
    expect(await exportOf(target, ana)).toEqual(await exportOf(server, ana));
    expect((await runCommand(env, 'copy-database')).output).toContain('já tem membros');
  },
  120_000,
);
