export { startPostgres, type TestPostgres } from './postgres.ts';
export { startTestServer, type TestMember, type TestServer } from './test-server.ts';
export { openTestSocket, type TestSocket } from './test-socket.ts';
export { TITLES, UNKNOWN_ANIME } from './titles.ts';
export { offlineEntry, offlineFile, sourcesAt } from './catalog-sources.ts';
export { startFakeService, type FakeService } from './fake-service.ts';
export { anilistEntry, malFile, malRow, startFakeAnilist } from './other-trackers.ts';
export { pictureOf, reviewOf, say, tierListOf, votingListOf } from './samples.ts';
export { markByDevice, publishEverything, reactTo } from './footprint.ts';
