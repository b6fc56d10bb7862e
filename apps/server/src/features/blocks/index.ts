export { blocksFeature } from './routes.ts';
export { estrangedFrom } from './queries.ts';
