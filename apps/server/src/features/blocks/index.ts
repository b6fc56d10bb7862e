export { blocksFeature } from './routes.ts';
