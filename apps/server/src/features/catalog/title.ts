import { displayTitle } from '@anime/domain/catalog';
import type { Context } from '../../platform/context.ts';

export function titleOf({ catalog }: Pick<Context, 'catalog'>, animeId: number): string {
  const anime = catalog.get(animeId);
  return anime ? displayTitle(anime) : `Anime nº ${animeId}`;
}
