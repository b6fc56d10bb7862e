export { rankingFeature } from './routes.ts';
