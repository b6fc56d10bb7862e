import { progressOf, summariseList, type ListSummary } from '@anime/domain/list';
import { formatNumber } from '@anime/domain/text';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stats } from '../../../ui';
import { useEntries, useXp } from '../state';

const MINUTES_PER_DAY = 24 * 60;

export function SummaryStats({
  summary: { completed, episodes, minutes, meanScore },
}: {
  summary: ListSummary;
}): ReactElement {
  const stats = [
    { label: 'Completos', value: formatNumber(completed) },
    { label: 'Episódios', value: formatNumber(episodes) },
    { label: 'Dias', value: formatNumber(minutes / MINUTES_PER_DAY, 1) },
    { label: 'Nota média', value: meanScore ? formatNumber(meanScore, 1) : '–' },
  ];
  return <Stats stats={stats} />;
}

/** From the device's own list, so that it holds offline. */
export function ListStats(): ReactElement {
  const entries = useEntries(`${useIsFocused()} ${useXp()}`);
  return (
    <SummaryStats
      summary={summariseList(
        entries.map(({ entry, anime }) => ({
          ...entry,
          duration: anime.duration,
          episodesWatched: progressOf(entry, anime.episodes),
        })),
      )}
    />
  );
}
