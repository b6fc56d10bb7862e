export { readSnapshot, type Snapshot } from './snapshot-files.ts';
