export { catalogFeature } from './routes.ts';
export { findFacts, nextCatalogSeq, replaceFacts, saveFacts } from './facts.ts';
