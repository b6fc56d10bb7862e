import type { Anime, Source } from './record.ts';

/** What one source knows about one title. */
export type Facts = Partial<Omit<Anime, 'mal_id' | 'rank' | 'origins'>>;

// Best first. Staff beat everything, written text beats synced text, and synced figures beat approximate ones.
const FOR_TEXT: Source[] = [
  'staff',
  'written',
  'tmdb',
  'ann',
  'anime-offline-database',
  'mydublist',
  'bgmd',
  'derived',
  'bangumi-data',
];
const FOR_FIGURES: Source[] = [
  'staff',
  'anime-offline-database',
  'mydublist',
  'written',
  'bangumi-data',
  'bgmd',
  'tmdb',
  'ann',
  'derived',
];
const FIGURES = new Set(['format', 'episodes', 'duration', 'season', 'year', 'status', 'score', 'dubbed']);

function isEmpty(value: unknown): boolean {
  return !value || (Array.isArray(value) && value.length === 0);
}

/** Takes each field that the source knows better than the one it came from, so the order of merges does not matter. */
export function mergeFacts(anime: Anime, source: Source, facts: Facts): Anime {
  const merged = { ...anime, origins: { ...anime.origins } };
  for (const [field, value] of Object.entries(facts)) {
    // Only staff can say that a field should be empty; from a source, empty means unknown.
    if (value === undefined || (source !== 'staff' && isEmpty(value))) continue;
    const order = FIGURES.has(field) ? FOR_FIGURES : FOR_TEXT;
    const current = anime.origins[field];
    if (current && order.indexOf(current) < order.indexOf(source)) continue;
    Object.assign(merged, { [field]: value });
    merged.origins[field] = source;
  }
  // A title that lost its place is still a name that people search for.
  const names = [...merged.aliases, ...anime.aliases, ...(facts.aliases ?? []), anime.title, facts.title];
  const shown = [merged.title, merged.titlePt, merged.titleNative];
  merged.aliases = [...new Set(names)].filter((name): name is string => !!name && !shown.includes(name));
  return merged;
}
