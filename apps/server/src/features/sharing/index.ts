export { sharingFeature } from './routes.ts';
