export { readSnapshot, type Snapshot } from './snapshot-files.ts';
export { bangumiFacts, bangumiItemSchema, groupByMalId, type BangumiItem } from './sources/bangumi-data.ts';
export { EXPORTED_SOURCES, writeExportedFacts } from './sources/exported.ts';
export { offlineEntrySchema, offlineFacts } from './sources/offline-database.ts';
