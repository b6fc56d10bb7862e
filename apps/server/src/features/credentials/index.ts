export { credentialsFeature } from './routes.ts';
