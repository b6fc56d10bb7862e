import { SOURCES, type Anime } from '@anime/domain/catalog';
import type { ReactElement } from 'react';
import { Button, Column, openLink, Text } from '../../../ui';

export function Sources({ anime: { origins, annId } }: { anime: Anime }): ReactElement {
  const sources = [...new Set(Object.values(origins))];
  const caveat = origins.score === 'written' ? ' A nota é aproximada.' : '';
  return (
    <Column align="flex-start">
      <Text
        variant="caption"
        tone="muted"
      >{`Fontes: ${sources.map((source) => SOURCES[source]).join('; ')}.${caveat}`}</Text>
      {sources.includes('ann') && (
        <Button
          kind="link"
          role="link"
          label="Ver no Anime News Network"
          onPress={() => openLink(`https://www.animenewsnetwork.com/encyclopedia/anime.php?id=${annId}`)}
        />
      )}
    </Column>
  );
}
