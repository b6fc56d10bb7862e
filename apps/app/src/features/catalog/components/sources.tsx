import { SOURCES, type Anime } from '@anime/domain/catalog';
import type { ReactElement } from 'react';
import { Text } from '../../../ui';

export function Sources({ anime: { origins } }: { anime: Anime }): ReactElement {
  const credits = [...new Set(Object.values(origins))].map((source) => SOURCES[source]).join('; ');
  return (
    <Text
      variant="caption"
      tone="muted"
    >{`Fontes: ${credits}.${origins.score === 'written' ? ' A nota é aproximada.' : ''}`}</Text>
  );
}
