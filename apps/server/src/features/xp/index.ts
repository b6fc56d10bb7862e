export { xpFeature } from './routes.ts';
