import type { AnimeDetail } from '@anime/contract';
import type { ReactElement } from 'react';
import { Column, Section, Shelf, Text } from '../../../ui';
import { AnimeCard } from './anime-tiles';

export function Franchise({ anime }: { anime: AnimeDetail }): ReactElement | null {
  if (anime.franchise.length === 0) return null;
  return (
    <Section title="Em ordem">
      <Shelf>
        {anime.franchise.map((part, n) => {
          const isHere = part.mal_id === anime.mal_id;
          return (
            <Column key={part.mal_id} gap={4}>
              <Text variant="caption" bold tone={isHere ? 'accent' : 'muted'}>
                {isHere ? 'Você está aqui' : `Parte ${n + 1}`}
              </Text>
              <AnimeCard anime={part} width={116} onPress={isHere ? () => {} : undefined} />
            </Column>
          );
        })}
      </Shelf>
    </Section>
  );
}
