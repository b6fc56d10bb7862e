import { progressOf } from '@anime/domain/list';
import { formatNumber } from '@anime/domain/text';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stats } from '../../../ui';
import { useEntries, useXp } from '../state';

const MINUTES_PER_DAY = 24 * 60;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function ListStats(): ReactElement {
  const xp = useXp();
  const entries = useEntries(useIsFocused() && xp + 1);
  const scores = entries.flatMap(({ entry }) => entry.score ?? []);
  const minutes = sum(entries.map(({ entry, anime }) => progressOf(entry, anime.episodes) * (anime.duration ?? 0)));
  const stats = [
    { label: 'Completos', value: formatNumber(entries.filter(({ entry }) => entry.status === 'completed').length) },
    {
      label: 'Episódios',
      value: formatNumber(sum(entries.map(({ entry, anime }) => progressOf(entry, anime.episodes)))),
    },
    { label: 'Dias', value: formatNumber(minutes / MINUTES_PER_DAY, 1) },
    { label: 'Nota média', value: scores.length > 0 ? formatNumber(sum(scores) / scores.length, 1) : '–' },
  ];
  return <Stats stats={stats} />;
}
