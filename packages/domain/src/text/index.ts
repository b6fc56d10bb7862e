export * from './fold.ts';
export * from './format.ts';
export * from './schemas.ts';
