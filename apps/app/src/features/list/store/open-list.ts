import { isApiError } from '@anime/contract';
import { toEdits } from '@anime/domain/list';
import { api, messageOf, updateMe, useConnection } from '../../../api';
import type { DeviceStore } from '../../../api/device-store';
import { randomId } from '../../../platform/random-id';
import { withTabLock } from '../../../platform/tab-lock';
import { localDate } from '../../../ui';
import { CLOSED, useList, type OpenList } from '../state';
import { exchange } from './exchange';
import { listTablesOf, updateSyncState } from './tables';
import { createListView } from './view';

const MAX_RETRY_MS = 30_000;

/** Loads the member's list into `useList` and keeps it in sync, until `closing` aborts. */
export async function openList(userId: string, store: DeviceStore, closing: AbortSignal): Promise<void> {
  const tables = listTablesOf(store);
  const view = createListView(() => !closing.aborted);
  const report = (changes: Partial<typeof CLOSED>): void => void (closing.aborted || useList.setState(changes));
  let writing = Promise.resolve();
  let syncing = Promise.resolve();
  let queued: Promise<void> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let cursorRev: number | undefined;

  async function syncOnce(): Promise<void> {
    queued = null;
    clearTimeout(retry);
    await writing;
    if (closing.aborted || !useConnection.getState().isOnline) return;
    const session = {
      tables,
      replicas: view.replicas,
      // Once closed, the token may be another member's.
      send: (body: Parameters<typeof api.syncList>[0]['body']) =>
        closing.aborted ? Promise.reject(closing.reason) : api.syncList({ body, signal: closing }),
      onXp: (xp: number) => updateMe({ id: userId, xp }),
    };
    try {
      await withTabLock(`sync-${userId}`, async () => {
        while (await exchange(session));
      });
      failures = 0;
      report({ trouble: null });
    } catch (error) {
      report({ trouble: messageOf(error) });
      const asked = (isApiError(error) && error.retryAfterSeconds) || 0;
      if (!closing.aborted)
        retry = setTimeout(sync, Math.max(asked * 1000, Math.min(1000 * 2 ** failures++, MAX_RETRY_MS)));
    }
  }

  /** One run at a time, and at most one waiting behind it. */
  function sync(): Promise<void> {
    return (queued ??= syncing = syncing.then(syncOnce));
  }

  const list: OpenList = {
    async sync(hintedRev) {
      // The hint of this device's own edit can arrive before the reply does.
      if (hintedRev) await syncing;
      if (!hintedRev || hintedRev !== cursorRev) await sync();
    },
    async edit(title, changes) {
      const [base, at] = [view.replicaOf(title), Date.now()];
      const edits = toEdits(base, changes, { id: randomId(), at, date: localDate(at) });
      const settle = view.showUnsaved(base, edits);
      const written = writing.then(() =>
        tables.entries.update([String(base.animeId)], (stored = base) => ({
          ...stored,
          pending: [...stored.pending, ...edits],
        })),
      );
      writing = written.catch(() => {});
      await written.finally(settle);
      void sync();
    },
    dismissRejections: async () => void (await updateSyncState(tables, () => ({ rejections: [] }))),
  };

  closing.addEventListener('abort', () => {
    clearTimeout(retry);
    useList.setState({ ...CLOSED, shape: useList.getState().shape + 1 });
  });
  await tables.entries.watch(view.takeStored);
  await tables.syncState.watch(([state]) => {
    if (!state) return;
    cursorRev = state.cursor?.rev;
    report({ hasSynced: state.hasSynced, rejections: state.rejections });
  });
  report({ list });
}
