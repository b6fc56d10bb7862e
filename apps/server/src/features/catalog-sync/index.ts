export { catalogSyncFeature } from './routes.ts';
