import type { Source } from '@anime/domain/catalog';
import { excerpt } from '@anime/domain/text';
import { MINUTE } from '@anime/domain/time';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import { inChunks } from '../../platform/db/chunks.ts';
import { replaceFacts } from '../catalog/index.ts';
import { DOWNLOADS, type Download } from './downloads.ts';

const DOWNLOAD_DEADLINE = 10 * MINUTE;
/** A download with fewer titles than this share of the last one's is taken for a fault of the source's. */
const MIN_KEPT_SHARE = 0.9;
const NO_FACTS = '{}';

export type SyncOutcome = { source: Source } & ({ titles: number; changed: number } | { failure: string });

/** Nothing is written until the whole download has been read and found sound. */
async function syncSource(
  context: Context,
  source: Source,
  download: Download,
  signal: AbortSignal,
): Promise<SyncOutcome> {
  const fresh = new Map<number, string>();
  for await (const [id, facts] of download(context, signal)) fresh.set(id, JSON.stringify(facts));

  const stored = context.db.selectFrom('catalogFacts').where('source', '=', source).where('facts', '!=', NO_FACTS);
  const known = (await stored.select('animeId').execute()).map(({ animeId }) => animeId);
  if (fresh.size === 0 || fresh.size < known.length * MIN_KEPT_SHARE)
    throw new Error(`shrank from ${known.length} to ${fresh.size} titles`);

  const titles = fresh.size;
  // A title that its source dropped keeps its name, since members may have it on their lists.
  if (source !== 'anime-offline-database') for (const id of known) if (!fresh.has(id)) fresh.set(id, NO_FACTS);
  let changed = 0;
  for (const chunk of inChunks([...fresh])) {
    const rows = await stored
      .select(['animeId', 'facts'])
      .where(
        'animeId',
        'in',
        chunk.map(([id]) => id),
      )
      .execute();
    const previous = new Map(rows.map(({ animeId, facts }) => [animeId, facts]));
    const different = chunk.filter(([id, facts]) => previous.get(id) !== facts);
    if (different.length > 0) await replaceFacts(context, source, different);
    changed += different.length;
    await setImmediate();
  }
  // Merging is when memory peaks.
  fresh.clear();
  context.bus.publish('catalogChanged', {});
  await context.catalog.refresh();
  return { source, titles, changed };
}

/** A source that fails keeps its last good facts and logs one line; the others go on. */
export async function syncCatalog(context: Context, stopping: AbortSignal): Promise<SyncOutcome[]> {
  const outcomes: SyncOutcome[] = [];
  for (const [source, download] of DOWNLOADS) {
    const outcome = await syncSource(
      context,
      source,
      download,
      AbortSignal.any([stopping, AbortSignal.timeout(DOWNLOAD_DEADLINE)]),
    ).catch((error: Error): SyncOutcome => ({ source, failure: excerpt(error.message, 200) }));
    stopping.throwIfAborted();
    context.log['failure' in outcome ? 'warn' : 'info'](outcome, 'catalog sync');
    outcomes.push(outcome);
  }
  return outcomes;
}
