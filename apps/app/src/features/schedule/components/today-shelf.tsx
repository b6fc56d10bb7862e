import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Loaded, Section, Shelf, Skeleton, Text, useNow } from '../../../ui';
import { AnimeCard } from '../../catalog';
import { useSchedule } from '../queries';
import { describeAiring } from '../strings';

export function TodayShelf(): ReactElement {
  const [query, now] = [useSchedule(), useNow()];
  const today = query.data?.items.filter(({ daysAhead }) => daysAhead === 0) ?? [];
  return (
    <Section title="Episódios de hoje" action={{ label: 'Calendário', onPress: () => navigate('Schedule') }}>
      <Loaded query={query} skeleton={<Skeleton height={210} />}>
        {() =>
          today.length === 0 ? (
            <Text tone="muted">Não sabemos de nenhum episódio para hoje.</Text>
          ) : (
            <Shelf>
              {today.map((slot) => (
                <AnimeCard key={slot.mal_id} anime={slot} width={116} caption={describeAiring(slot, now)} />
              ))}
            </Shelf>
          )
        }
      </Loaded>
    </Section>
  );
}
