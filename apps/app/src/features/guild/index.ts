export { RankCard } from './components/rank-card';
