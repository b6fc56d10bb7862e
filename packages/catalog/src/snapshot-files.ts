import { packRow, SHARD_COUNT, shardOf, type Anime, type SnapshotIndex } from '@anime/domain/catalog';
import type { SearchIndex } from '@anime/domain/search';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface Snapshot extends Omit<SnapshotIndex, 'rows'> {
  /** Most popular first. */
  titles: Anime[];
  search: SearchIndex;
}

const SHARDS = Array.from({ length: SHARD_COUNT }, (_, shard) => `catalog-details-${shard}.json`);
const [INDEX, SEARCH] = ['catalog-index.json', 'catalog-search.json'];

const importer = (file: string): string => `() => import('./${file}').then((module) => module.default)`;

const BUNDLED_MODULE = `export const loadIndex = ${importer(INDEX)};
export const loadSearchIndex = ${importer(SEARCH)};
const shards = [${SHARDS.map(importer).join(',\n')}];
export const loadShard = (shard) => shards[shard]();
`;

export async function writeSnapshot(folder: string, { titles, search, ...header }: Snapshot): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const write = (file: string, data: unknown): Promise<void> => writeFile(join(folder, file), JSON.stringify(data));
  await Promise.all([
    write(INDEX, { ...header, rows: titles.map(packRow) } satisfies SnapshotIndex),
    write(SEARCH, search),
    ...SHARDS.map((file, shard) =>
      write(
        file,
        titles.filter((anime) => shardOf(anime.mal_id) === shard),
      ),
    ),
    writeFile(join(folder, 'bundled.js'), BUNDLED_MODULE),
  ]);
}

export async function readSnapshot(folder: string): Promise<Snapshot> {
  const read = async <Data>(file: string): Promise<Data> => JSON.parse(await readFile(join(folder, file), 'utf8'));
  const { rows, ...header } = await read<SnapshotIndex>(INDEX);
  const byId = new Map<unknown, Anime>();
  for (const file of SHARDS) for (const anime of await read<Anime[]>(file)) byId.set(anime.mal_id, anime);
  return { ...header, titles: rows.map(([id]) => byId.get(id) as Anime), search: await read(SEARCH) };
}
