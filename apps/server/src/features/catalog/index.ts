export { catalogFeature } from './routes.ts';
