export * from './merge.ts';
export * from './record.ts';
export * from './relations.ts';
export * from './seasons.ts';
export * from './snapshot.ts';
export * from './top.ts';
export * from './vocabulary.ts';
export * from './watch-links.ts';
