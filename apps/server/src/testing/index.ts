export { startPostgres, type TestPostgres } from './postgres.ts';
export { startTestServer, type TestMember, type TestServer } from './test-server.ts';
export { openTestSocket, type TestSocket } from './test-socket.ts';
export { TITLES, UNKNOWN_ANIME } from './titles.ts';
