export * from './airings.ts';
export * from './week.ts';
