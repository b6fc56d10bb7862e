export { listFeature } from './routes.ts';
