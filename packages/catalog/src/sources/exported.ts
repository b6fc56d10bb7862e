import type { Facts, Source } from '@anime/domain/catalog';
import { globSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

export interface ExportedFacts {
  source: Source;
  id: number;
  facts: Facts;
}

/** Anime News Network and TMDB are absent: their terms allow no redistribution. */
export const EXPORTED_SOURCES = {
  staff: "Corrections by this community's staff.",
  'anime-offline-database':
    'Derived from anime-offline-database (https://github.com/cedya77/anime-offline-database), under the Open Database License 1.0 (https://opendatacommons.org/licenses/odbl/1-0/). This file is under the same licence.',
  'bangumi-data': 'Derived from bangumi-data (https://github.com/bangumi-data/bangumi-data), under CC BY 4.0.',
  mydublist: 'Derived from MyDubList (https://mydublist.com), under CC BY 4.0.',
} satisfies Partial<Record<Source, string>>;

/** A file per source, with a line per title, and their licence notices. */
export async function writeExportedFacts(folder: string, rows: ExportedFacts[]): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const name of Object.keys(EXPORTED_SOURCES)) {
    const lines = rows
      .filter(({ source }) => source === name)
      .map(({ id, facts }) => `${JSON.stringify({ id, facts })}\n`);
    await writeFile(join(folder, `${name}.jsonl`), lines.join(''));
  }
  const notices = Object.entries(EXPORTED_SOURCES).map(([name, notice]) => `- \`${name}.jsonl\`: ${notice}\n`);
  await writeFile(join(folder, 'NOTICE.md'), ['# Notices\n\n', ...notices].join(''));
}

export function readExportedFacts(folder = join(import.meta.dirname, '../../synced')): ExportedFacts[] {
  return globSync(join(folder, '*.jsonl'))
    .sort()
    .flatMap((path) => {
      const lines = readFileSync(path, 'utf8').split('\n').filter(Boolean);
      return lines.map((line) => ({ source: basename(path, '.jsonl'), ...JSON.parse(line) }));
    });
}
