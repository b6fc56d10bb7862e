export { tierListsFeature } from './routes.ts';
