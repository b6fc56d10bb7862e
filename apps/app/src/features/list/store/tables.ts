import type { SyncCursor } from '@anime/contract';
import type { Replica } from '@anime/domain/list';
import type { DeviceStore, DeviceTable } from '../../../api/device-store';
import { randomId } from '../../../platform/random-id';

export interface SyncState {
  deviceId: string;
  lastSeq: number;
  cursor: SyncCursor | null;
  hasSynced: boolean;
  /** Kept until the member has read them. */
  rejections: string[];
}

export interface ListTables {
  entries: DeviceTable<Replica>;
  syncState: DeviceTable<SyncState>;
}

export function listTablesOf(store: DeviceStore): ListTables {
  return {
    entries: store.table<Replica>('entries', ({ pending }) => pending.length),
    syncState: store.table('syncState'),
  };
}

export async function updateSyncState(
  { syncState }: ListTables,
  change: (state: SyncState) => Partial<SyncState>,
): Promise<SyncState> {
  let written!: SyncState;
  await syncState.update(['list'], (stored) => {
    const state = stored ?? { deviceId: randomId(), lastSeq: 0, cursor: null, hasSynced: false, rejections: [] };
    return (written = { ...state, ...change(state) });
  });
  return written;
}
