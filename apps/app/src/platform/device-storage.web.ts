import type { RxStorage } from 'rxdb';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

export const deviceStorage: RxStorage<unknown, unknown> = getRxStorageDexie();
export const isSharedByTabs = true;
