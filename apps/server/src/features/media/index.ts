export { mediaFeature } from './routes.ts';
