export * from './apply-edit.ts';
export * from './changes.ts';
export * from './edit.ts';
export * from './entry.ts';
export * from './ranges.ts';
export * from './replica.ts';
export * from './stamps.ts';
export * from './summary.ts';
