import type { Anime } from './record.ts';

type Linked = Pick<Anime, 'mal_id' | 'prequel' | 'sequel'>;

/** The main story around a title, in order and with the title itself. Empty for a title that stands alone. */
export function franchiseOf<Title extends Linked>(anime: Title, find: (id: number) => Title | undefined): Title[] {
  const seen = new Set([anime.mal_id]);
  function follow(direction: 'prequel' | 'sequel', from: Title): Title[] {
    const id = from[direction];
    const next = id && !seen.has(id) ? find(id) : undefined;
    if (!next) return [];
    seen.add(next.mal_id);
    return [next, ...follow(direction, next)];
  }
  const story = [...follow('prequel', anime).reverse(), anime, ...follow('sequel', anime)];
  return story.length > 1 ? story : [];
}
