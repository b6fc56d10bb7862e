export { pollsFeature } from './routes.ts';
