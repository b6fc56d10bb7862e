import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CLI = join(__dirname, '../../../../dist/server/cli.js');

interface Backend {
  /** Runs a command of the server's on the same data. */
  command(...args: string[]): string;
  stop(): Promise<void>;
}

/** The built server in its own process. Call it before the app is required, which reads BACKEND_URL once. */
export async function startBackend(): Promise<Backend> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'anime-app-'));
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR, CATALOG_SYNC: 'off', ANILIST_URL: 'off' };
  const server = spawn(process.execPath, [CLI, 'start'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.env.BACKEND_URL = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (line) => /listening on/.test(line) && resolve(/http[^"]+/.exec(line)![0]));
    server.on('exit', () => reject(new Error('The server did not start.')));
  });
  return {
    command: (...args) => execFileSync(process.execPath, [CLI, ...args], { env, encoding: 'utf8' }),
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}
