export { listFeature } from './routes.ts';
export { readVotes } from './scores.ts';
