export * from './mapping.ts';
export * from './source-row.ts';
