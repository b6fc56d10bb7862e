import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Storage } from './storage.ts';

export function createDiskStorage(folder: string): Storage {
  return {
    async put(key, bytes) {
      const partial = join(folder, `${key}.partial`);
      await mkdir(folder, { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, join(folder, key));
      } finally {
        await rm(partial, { force: true });
      }
    },
    get: (key) =>
      readFile(join(folder, key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
