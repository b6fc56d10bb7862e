import type { Schedule } from '@anime/contract';
import { describeSeason, displayTitle, seasonAt } from '@anime/domain/catalog';
import { WEEKDAYS } from '@anime/domain/schedule';
import { WEEK } from '@anime/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { navigate, useMe } from '../../../api';
import {
  Badge,
  Chip,
  Column,
  EmptyState,
  formatDay,
  Heading,
  List,
  ListRow,
  Loaded,
  Notice,
  Poster,
  Row,
  Skeleton,
  useNow,
} from '../../../ui';
import { StaleNote } from '../../catalog';
import { useEntries } from '../../list';
import { useSchedule } from '../queries';
import { describeAiring, describeWait } from '../strings';

type Slot = Schedule['items'][number];

function SlotRow({ slot, opensDay, now }: { slot: Slot; opensDay: boolean; now: number }): ReactElement {
  const relative = ['hoje', 'amanhã'][slot.daysAhead];
  return (
    <>
      {opensDay && (
        <Heading style={{ marginTop: 16 }}>{WEEKDAYS[slot.day] + (relative ? ` · ${relative}` : '')}</Heading>
      )}
      <ListRow
        role="link"
        label={displayTitle(slot)}
        detail={describeAiring(slot, now)}
        leading={<Poster animeId={slot.mal_id} url={slot.coverUrl} width={44} />}
        trailing={<Badge label={describeWait(slot, now)} />}
        onPress={() => navigate('Anime', { animeId: slot.mal_id })}
      />
    </>
  );
}

export function ScheduleScreen(): ReactElement {
  const [query, now, me, entries] = [useSchedule(), useNow(), useMe(), useEntries()];
  const [showsOwn, setShowsOwn] = useState(false);
  const own = new Set(
    entries
      .filter(({ entry }) => entry.status === 'watching' || entry.status === 'planned')
      .map(({ animeId }) => animeId),
  );
  const slots = query.data?.items.filter((slot) => !showsOwn || own.has(slot.mal_id)) ?? [];
  const [{ season, year }, knownAt] = [seasonAt(now), query.data?.knownAt];

  const header = (
    <Column gap={4}>
      <Row wrap>
        <Chip icon={CalendarDays} label={describeSeason(season, year)} onPress={() => navigate('Seasons')} />
        {me && <Chip label="Só os meus" selected={showsOwn} onPress={() => setShowsOwn(!showsOwn)} />}
      </Row>
      {query.data?.isStale && <StaleNote />}
      {knownAt && now - knownAt > 3 * WEEK ? (
        <Notice
          tone="muted"
          message={`Os dados são de ${formatDay(knownAt, now)}, então só aparecem as séries de longa duração.`}
        />
      ) : null}
    </Column>
  );
  const empty = (
    <EmptyState
      icon={CalendarDays}
      title="Nenhum episódio nesta semana"
      actions={showsOwn ? [{ label: 'Mostrar todos', onPress: () => setShowsOwn(false) }] : []}
    />
  );

  return (
    <List
      data={slots}
      keyExtractor={({ mal_id, airsAt }) => `${mal_id} ${airsAt}`}
      renderItem={({ item, index }) => <SlotRow slot={item} now={now} opensDay={slots[index - 1]?.day !== item.day} />}
      refreshing={false}
      onRefresh={() => void query.refetch()}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query} skeleton={<Skeleton height={66} count={6} />}>
          {() => empty}
        </Loaded>
      }
    />
  );
}
