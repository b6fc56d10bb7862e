export { scheduleFeature } from './routes.ts';
