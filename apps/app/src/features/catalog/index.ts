export { AnimePicker } from './components/anime-picker';
export { AnimeCard, AnimeRow } from './components/anime-tiles';
export { StaleNote } from './components/stale-note';
export { TitleList } from './components/title-list';
export { FALLBACK_OPTIONS, withFallback, type MaybeStale } from './fallback';
export { useAnime, useSearch } from './queries';
export { allSummaries, loadSummary } from './snapshot';
export { describeAnime } from './strings';
