export { adsFeature } from './routes.ts';
