import type { AnimeDetail } from '@anime/contract';
import { AIRING_STATUSES, describeSeason, FORMATS, SOURCE_MATERIALS } from '@anime/domain/catalog';
import { formatCount, formatNumber } from '@anime/domain/text';
import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Column, ListRow } from '../../../ui';
import { UNKNOWN } from '../strings';

function describeMembers(members: AnimeDetail['members']): string | null {
  if (!members) return null;
  return members.average
    ? `${formatNumber(members.average, 1)} (${formatCount(members.count, 'nota')})`
    : 'Ninguém avaliou ainda';
}

export function FactSheet({ anime }: { anime: AnimeDetail }): ReactElement {
  const facts = {
    Formato: anime.format && FORMATS[anime.format],
    Situação: anime.status && AIRING_STATUSES[anime.status],
    Estreia: anime.season ? describeSeason(anime.season, anime.year) : anime.year,
    Episódios: anime.episodes,
    Duração: anime.duration && `${anime.duration} min`,
    'Obra de origem': anime.source && SOURCE_MATERIALS[anime.source],
    'Média dos membros': describeMembers(anime.members),
    'Outros nomes': [anime.titleNative, ...anime.aliases].filter(Boolean).join('; '),
  };
  return (
    <Column>
      {anime.studios.map((studio) => (
        <ListRow
          key={studio}
          role="link"
          label={studio}
          detail="Estúdio"
          onPress={() => navigate('Titles', { studio })}
        />
      ))}
      {anime.studios.length === 0 && <ListRow label={UNKNOWN} detail="Estúdio" />}
      {Object.entries(facts).map(([name, value]) => (
        <ListRow key={name} label={String(value || UNKNOWN)} detail={name} />
      ))}
    </Column>
  );
}
