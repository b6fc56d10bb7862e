export * from './board.ts';
export * from './refs.ts';
