export * from './ranks.ts';
export * from './achievements.ts';
export * from './ranking.ts';
