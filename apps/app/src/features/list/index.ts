export { ListStats, SummaryStats } from './components/list-stats';
export {
  onListChange,
  readOpenList,
  syncNow,
  useEntries,
  useEntry,
  useUnsentCount,
  useXp,
  type ListedAnime,
} from './state';
