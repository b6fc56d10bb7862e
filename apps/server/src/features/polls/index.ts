export { pollsFeature } from './routes.ts';
export { publicPolls } from './queries.ts';
