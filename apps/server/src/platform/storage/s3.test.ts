import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { createS3Storage } from './s3.ts';

// With PostgreSQL's half of the suite, since both are for a community of several machines.
test.runIf(process.env.TEST_POSTGRES_URL)(
  'media round-trip through SeaweedFS, which refuses a wrong key',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'anime-s3-'));
    const ports = {};
    for (const part of ['master', 'volume', 'filer', 's3'])
      for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await getPort({ host: '127.0.0.1' });
    const options = Object.entries(ports).map(([name, port]) => `-${name}=${port}`);
    const access = { accessKeyId: 'key', secretAccessKey: 'secret', region: 'us-east-1' };
    const store = spawn(
      which.sync('weed'),
      [
        'server',
        '-s3',
        `-dir=${folder}`,
        '-ip=127.0.0.1',
        '-ip.bind=127.0.0.1',
        '-s3.port.iceberg=0',
        '-master.telemetry=false',
        '-master.volumeSizeLimitMB=16',
        ...options,
      ],
      { cwd: folder, stdio: 'ignore', env: { AWS_ACCESS_KEY_ID: 'key', AWS_SECRET_ACCESS_KEY: 'secret' } },
    );
    const exited = once(store, 'exit');
    onTestFinished(async () => {
      store.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true });
    });

    const url = `http://127.0.0.1:${ports['s3.port']}`;
    const [storage, bytes] = [createS3Storage(`${url}/media/`, access), Buffer.from([0, 255, 10, 13])];
    // A PUT of nothing at the top level makes the bucket.
    await expect
      .poll(() => createS3Storage(url, access).put('media', new Uint8Array()), { timeout: 90_000, interval: 500 })
      .toBeUndefined();
    await expect.poll(() => storage.put('a', bytes), { timeout: 60_000, interval: 500 }).toBeUndefined();
    expect(await storage.get('a')).toEqual(bytes);
    await expect(createS3Storage(`${url}/media`, { ...access, secretAccessKey: 'wrong' }).get('a')).rejects.toThrow(
      '403',
    );
    await storage.remove('a');
    await storage.remove('a');
    expect(await storage.get('a')).toBeNull();
  },
  180_000,
);
