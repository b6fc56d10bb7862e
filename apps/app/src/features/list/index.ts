export { ListStats, SummaryStats } from './components/list-stats';
export { syncNow, useEntries, useEntry, useUnsentCount, useXp, type ListedAnime } from './state';
