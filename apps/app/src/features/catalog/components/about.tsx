import { GENRES, type Anime } from '@anime/domain/catalog';
import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Badge, Chip, Column, Row, Text } from '../../../ui';
import { describeFacts } from '../strings';

export function About({ anime }: { anime: Anime }): ReactElement {
  return (
    <Column gap={4}>
      <Row wrap style={{ rowGap: 0 }}>
        {anime.genres.map((genre) => (
          <Chip key={genre} label={GENRES[genre]} onPress={() => navigate('Titles', { genre })} />
        ))}
        {anime.dubbed && <Badge label="Dublado" />}
      </Row>
      <Text selectable tone={anime.synopsis ? 'text' : 'muted'}>
        {anime.synopsis ?? describeFacts(anime)}
      </Text>
    </Column>
  );
}
