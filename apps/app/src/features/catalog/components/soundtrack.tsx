import type { Anime } from '@anime/domain/catalog';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { Column, ListRow, Text } from '../../../ui';

const KINDS = { opening: 'Abertura', ending: 'Encerramento' };

export function Soundtrack({ anime }: { anime: Anime }): ReactElement {
  if (anime.soundtrack.length === 0) return <Text tone="muted">Ainda não temos a trilha deste título.</Text>;
  return (
    <Column>
      {anime.soundtrack.map(({ type, title, artist }, n) => (
        <ListRow key={n} icon={Music} label={title} detail={[KINDS[type], artist].filter(Boolean).join(' · ')} />
      ))}
    </Column>
  );
}
