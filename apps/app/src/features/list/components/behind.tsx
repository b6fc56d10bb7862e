import { episodesBehind } from '@anime/domain/schedule';
import { formatCount } from '@anime/domain/text';
import type { ReactElement } from 'react';
import { Text, useNow } from '../../../ui';
import type { ListedAnime } from '../state';

/** Opens a row's line of details, for a show that is airing ahead of the member. */
export function Behind({ item: { anime, entry } }: { item: ListedAnime }): ReactElement | null {
  const count = episodesBehind(anime, entry.watched.at(-1)?.[1] ?? 0, useNow());
  if (count === 0 || entry.status !== 'watching') return null;
  return <Text variant="small" tone="accent" bold>{`${formatCount(count, 'atrasado')} · `}</Text>;
}
