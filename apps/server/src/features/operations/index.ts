export { operationsFeature } from './routes.ts';
