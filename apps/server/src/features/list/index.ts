export { listFeature } from './routes.ts';
export { addImported, findListed, removeImported, type ImportedEntry } from './imported.ts';
export { readOpenShows, readOwnList, readPublicList, renewListEpoch } from './queries.ts';
export { editDirectly, reviseList, type Revision } from './service.ts';
export { readVotes } from './scores.ts';
