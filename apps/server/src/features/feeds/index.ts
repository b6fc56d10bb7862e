export { feedsFeature } from './routes.ts';
