import getPort from 'get-port';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import which from 'which';

export interface TestPostgres {
  url: string;
  restart(): void;
  stop(): void;
}

function findPrograms(): string {
  // Debian keeps them off PATH.
  const initdb = which.sync('initdb', { nothrow: true }) ?? globSync('/usr/lib/postgresql/*/bin/initdb').at(-1);
  if (!initdb) throw new Error('PostgreSQL is missing: install it, or put its initdb on PATH.');
  return dirname(initdb);
}

/** PostgreSQL refuses to run as root. */
function findOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const read = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: read('-u'), gid: read('-g') };
}

/** A throwaway cluster on a free loopback port. Only benchmarks and crash tests need `durable`. */
export async function startPostgres({ durable = false } = {}): Promise<TestPostgres> {
  const [programs, owner, port] = [findPrograms(), findOwner(), await getPort({ host: '127.0.0.1' })];
  const folder = mkdtempSync(join(tmpdir(), 'anime-postgres-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], { ...owner, cwd: folder, stdio: 'pipe' });
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=${durable}`;
  const control = (action: string) =>
    void run('pg_ctl', '-l', join(folder, 'log'), '-m', 'fast', '-o', options, action);

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('restart'),
    stop() {
      control('stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** An empty database in the cluster. */
export async function createDatabase(clusterUrl: string): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  async function administer(statement: string) {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  return { url: clusterUrl.replace(/[^/]*$/, name), drop: () => administer(`drop database ${name} with (force)`) };
}
