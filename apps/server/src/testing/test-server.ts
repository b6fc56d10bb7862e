import { createApiClient, type ApiClient, type Me } from '@anime/contract';
import type { Role } from '@anime/domain/accounts';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Context } from '../platform/context.ts';
import type { Logger } from '../platform/log.ts';
import { readSettings } from '../platform/settings.ts';
import { startServer } from '../server.ts';
import { createDatabase } from './postgres.ts';
import { openTestSocket, type TestSocket } from './test-socket.ts';

const ROOT = resolve(import.meta.dirname, '../../../..');
const assets = { webDir: join(ROOT, 'dist/web'), catalogDir: join(ROOT, 'packages/catalog/snapshot') };

export interface TestMember extends Me {
  token: string;
  password: string;
  api: ApiClient;
  connect(): Promise<TestSocket>;
}

interface MemberOptions {
  username?: string;
  role?: Role;
  adult?: boolean;
  publicActivity?: boolean;
}

export interface TestServer {
  url: string;
  readonly context: Context;
  /** The settings in force, to start a second process or server on the same data. */
  env: Record<string, string | undefined>;
  /** As a visitor. */
  api: ApiClient;
  /** The server's clock runs on from wherever it is moved; `freeze` holds it still. */
  clock: { set(instant: number | string): void; advance(ms: number): void; freeze(instant: number | string): void };
  signUp(options?: MemberOptions): Promise<TestMember>;
  /** For calls that the typed client would not make. A string or buffer is sent as it is. */
  request(
    method: string,
    path: string,
    options?: { token?: string; body?: unknown },
  ): Promise<{ status: number; body: any }>;
  /** Waits for due jobs and bus listeners. */
  settle(): Promise<void>;
  /** On the same port and data. */
  restart(whileStopped?: () => Promise<unknown>): Promise<void>;
  stop(): Promise<void>;
}

let members = 0;

/** The real server on a free port and fresh data: SQLite, or PostgreSQL when TEST_POSTGRES_URL is set. */
export async function startTestServer(
  overrides: Record<string, string | undefined> = {},
  log?: Logger,
): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'anime-test-'));
  const cluster = 'DATABASE_URL' in overrides ? undefined : process.env.TEST_POSTGRES_URL;
  const database = cluster ? await createDatabase(cluster) : undefined;
  const env = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    CATALOG_SYNC: 'off',
    ANILIST_URL: 'off',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    ...overrides,
  };

  let offset = 0;
  let frozen: number | null = null;
  const now = () => (frozen ?? Date.now()) + offset;
  const start = (PORT = env.PORT) => startServer({ settings: readSettings({ ...env, PORT }), assets, now, log });
  let running = await start();
  const { url } = running;
  const api = createApiClient({ baseUrl: url });

  return {
    url,
    env,
    api,
    get context() {
      return running.context;
    },
    clock: {
      set: (instant) => void ([frozen, offset] = [null, new Date(instant).getTime() - Date.now()]),
      freeze: (instant) => void ([frozen, offset] = [new Date(instant).getTime(), 0]),
      advance: (ms) => void (offset += ms),
    },

    async signUp({ username = `membro_${++members}`, role = 'member', adult = true, publicActivity } = {}) {
      const credentials = { email: `pessoa${++members}@exemplo.test`, password: 'senha-de-teste' };
      const { token, user } = await api.signUp({
        body: { ...credentials, username, adult, publicActivity, acceptTerms: true },
      });
      if (role !== 'member')
        await running.context.db.updateTable('users').set({ role }).where('id', '=', user.id).execute();
      const own = createApiClient({ baseUrl: url, getToken: () => token });
      return { ...user, ...credentials, role, token, api: own, connect: () => openTestSocket(url, token) };
    },

    async request(method, path, { token, body } = {}) {
      const isFile = body instanceof Uint8Array;
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': isFile ? 'application/octet-stream' : 'application/json' }),
        },
        body: isFile || typeof body === 'string' ? (body as string) : JSON.stringify(body),
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: await (isJson ? response.json() : response.text()) };
    },

    async settle() {
      await running.context.bus.settled();
      await running.context.jobs.drain();
      await running.context.bus.settled();
    },

    async restart(whileStopped) {
      await running.stop();
      await whileStopped?.();
      running = await start(new URL(url).port);
    },

    async stop() {
      await running.stop();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
