export { tierListsFeature } from './routes.ts';
export { findPublicTierList, publicTierLists } from './queries.ts';
