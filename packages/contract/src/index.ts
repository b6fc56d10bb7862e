export * from './client.ts';
export * from './errors.ts';
export * from './route.ts';
export * from './routes.ts';
export * from './schemas.ts';
export * from './socket.ts';

export * from './features/accounts.ts';
export * from './features/catalog.ts';
export * from './features/list.ts';
export * from './features/operations.ts';
