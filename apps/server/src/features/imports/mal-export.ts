import type { ListItem } from '@anime/contract';
import type { ListStatus } from '@anime/domain/list';
import { escapeUTF8 } from 'entities';
import type { Context } from '../../platform/context.ts';

const STATUSES: Record<ListStatus, string> = {
  watching: 'Watching',
  completed: 'Completed',
  paused: 'On-Hold',
  dropped: 'Dropped',
  planned: 'Plan to Watch',
};

/** A zero stands for each unknown part. */
const toMalDate = (date: string | null): string => (date ?? '') + '0000-00-00'.slice(date?.length ?? 0);

function element(name: string, fields: Record<string, string | number>): string {
  const children = Object.entries(fields).map(
    ([field, value]) => `    <${field}>${escapeUTF8(String(value))}</${field}>\n`,
  );
  return `  <${name}>\n${children.join('')}  </${name}>\n`;
}

export function writeMalFile(items: ListItem[], catalog: Context['catalog']): string {
  const rows = items.map((item) =>
    element('anime', {
      series_animedb_id: item.animeId,
      series_title: catalog.get(item.animeId)?.title ?? item.title,
      series_episodes: item.episodes ?? 0,
      my_watched_episodes: item.episodesWatched,
      my_start_date: toMalDate(item.startedAt),
      my_finish_date: toMalDate(item.finishedAt),
      my_score: item.score ?? 0,
      my_status: STATUSES[item.status],
      // Ours alone, so that a private entry does not turn public by a move between accounts.
      my_private: Number(item.private),
      update_on_import: 1,
    }),
  );
  const header = element('myinfo', { user_export_type: 1, user_total_anime: items.length });
  return `<?xml version="1.0" encoding="UTF-8"?>\n<myanimelist>\n${header}${rows.join('')}</myanimelist>\n`;
}
