export { buildSearchIndex, buildSearchIndexInSteps, type SearchIndex } from './build-index.ts';
export { searchCatalog, SORT_ORDERS, type SearchQuery } from './search.ts';
export { toWords } from './words.ts';
