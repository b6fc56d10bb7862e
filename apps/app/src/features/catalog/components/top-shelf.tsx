import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { ErrorState, Section, Shelf, Skeleton } from '../../../ui';
import { useTop } from '../queries';
import { AnimeCard } from './anime-tiles';

export function TopShelf(): ReactElement {
  const { items, query } = useTop();
  return (
    <Section title="Os mais bem avaliados" action={{ label: 'Top 100', onPress: () => navigate('Top') }}>
      {query.isPending && <Skeleton height={194} />}
      {query.isError && items.length === 0 && <ErrorState error={query.error} onRetry={query.refetch} />}
      <Shelf>
        {items.slice(0, 12).map((anime) => (
          <AnimeCard key={anime.mal_id} anime={anime} place={anime.rank} width={116} />
        ))}
      </Shelf>
    </Section>
  );
}
