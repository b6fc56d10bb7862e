import { displayTitle, watchSearches, type Anime } from '@anime/domain/catalog';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Button, openLink, Row, Section, Text } from '../../../ui';

export function WatchLinks({ anime }: { anime: Anime }): ReactElement {
  const isKnown = anime.watchLinks.length > 0;
  const links = isKnown ? anime.watchLinks : watchSearches(displayTitle(anime));
  return (
    <Section title="Onde assistir">
      <Row wrap>
        {links.map(({ name, url }) => (
          <Button
            key={url}
            role="link"
            kind="secondary"
            icon={isKnown ? Play : Search}
            label={isKnown ? name : `Buscar: ${name}`}
            onPress={() => openLink(url)}
          />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {isKnown
          ? 'No Brasil, a disponibilidade pode variar.'
          : 'Não temos link oficial: estes botões só fazem uma busca em cada serviço.'}
      </Text>
    </Section>
  );
}
