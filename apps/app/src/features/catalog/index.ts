export { AnimeCard, AnimeRow } from './components/anime-tiles';
export { StaleNote } from './components/stale-note';
export { useAnime } from './queries';
export { loadSummary } from './snapshot';
export { describeAnime } from './strings';
