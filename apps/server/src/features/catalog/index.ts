export { catalogFeature } from './routes.ts';
export { findFacts, nextCatalogSeq, replaceFacts, saveFacts } from './facts.ts';
export { titleOf } from './title.ts';
