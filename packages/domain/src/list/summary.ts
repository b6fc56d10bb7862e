import type { ListStatus } from './entry.ts';

export interface Counted {
  status: ListStatus;
  score: number | null;
  episodesWatched: number;
  duration: number | null;
}

export interface ListSummary {
  completed: number;
  episodes: number;
  /** Of the titles whose duration is known. */
  minutes: number;
  meanScore: number | null;
  /** How many titles got each score, from 1 to 10. */
  scores: number[];
}

export function summariseList(items: Counted[]): ListSummary {
  const sum = (of: (item: Counted) => number): number => items.reduce((total, item) => total + of(item), 0);
  const rated = sum(({ score }) => (score ? 1 : 0));
  return {
    completed: sum(({ status }) => Number(status === 'completed')),
    episodes: sum((item) => item.episodesWatched),
    minutes: sum((item) => item.episodesWatched * (item.duration ?? 0)),
    meanScore: rated > 0 ? sum(({ score }) => score ?? 0) / rated : null,
    scores: Array.from({ length: 10 }, (_, n) => sum(({ score }) => Number(score === n + 1))),
  };
}
