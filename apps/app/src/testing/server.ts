import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The built server in its own process. Call it before the app is required, which reads BACKEND_URL once. */
export async function startBackend(): Promise<() => Promise<void>> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'anime-app-'));
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR, CATALOG_SYNC: 'off', ANILIST_URL: 'off' };
  const server = spawn(process.execPath, [join(__dirname, '../../../../dist/server/cli.js'), 'start'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.env.BACKEND_URL = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (line) => /listening on/.test(line) && resolve(/http[^"]+/.exec(line)![0]));
    server.on('exit', () => reject(new Error('The server did not start.')));
  });
  return async () => {
    server.kill();
    await once(server, 'exit');
    rmSync(DATA_DIR, { recursive: true });
  };
}
