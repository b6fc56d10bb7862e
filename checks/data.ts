import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A file of the folder that `npm run check:data` was given. */
export const dataFile = (path: string): Buffer => readFileSync(join(process.env.CHECK_DATA!, path));
export const dataJson = (path: string): any => JSON.parse(dataFile(path).toString());

export function share(count: number, total: number): string {
  return `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;
}
