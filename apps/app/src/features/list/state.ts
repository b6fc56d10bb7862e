// What the screens read. It holds no RxDB, so that Home can import it before the store has loaded.
import type { AnimeBrief } from '@anime/domain/catalog';
import type { Change, Entry } from '@anime/domain/list';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useMe, useOnline } from '../../api';

export interface Titled {
  animeId: number;
  anime: AnimeBrief;
}

export interface ListedAnime extends Titled {
  entry: Entry;
  inCatalog: boolean;
}

export interface OpenList {
  /** Shows at once, and resolves when the device has stored it. */
  edit(title: Titled, changes: Change[]): Promise<void>;
  /** Resolves after an attempt to send everything, whatever came of it. With a hinted revision, only if it is news. */
  sync(hintedRev?: number): Promise<void>;
  dismissRejections(): Promise<void>;
}

export interface ListState {
  list: OpenList | null;
  /** The device's storage could not be opened. */
  isBroken: boolean;
  /** With removed entries. */
  items: ReadonlyMap<number, ListedAnime>;
  /** Rises when an entry joins or leaves a section. Lists re-sort on this alone, so that a row stays under the thumb. */
  shape: number;
  unsent: number;
  unsentXp: number;
  /** This device has had the whole list at least once. */
  hasSynced: boolean;
  /** Why the last sync failed. */
  trouble: string | null;
  rejections: string[];
}

export const CLOSED: ListState = {
  list: null,
  isBroken: false,
  items: new Map(),
  shape: 0,
  unsent: 0,
  unsentXp: 0,
  hasSynced: false,
  trouble: null,
  rejections: [],
};

export const useList = create<ListState>(() => CLOSED);

export function useEntry(animeId: number): ListedAnime | undefined {
  return useList(({ items }) => {
    const item = items.get(animeId);
    return item?.entry.removed ? undefined : item;
  });
}

function listedNow(): ListedAnime[] {
  return [...useList.getState().items.values()].filter(({ entry }) => !entry.removed);
}

/** The whole list, as of its last change of shape or of `refreshKey`. Rows take their live values from `useEntry`. */
export function useEntries(refreshKey?: unknown): ListedAnime[] {
  const shape = useList((state) => state.shape);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the two keys say when the store is worth reading again
  return useMemo(() => listedNow(), [shape, refreshKey]);
}

export function useUnsentCount(): number {
  return useList((state) => state.unsent);
}

/** The server's figure, with what the unsent edits will add. */
export function useXp(): number {
  return (useMe()?.xp ?? 0) + useList((state) => state.unsentXp);
}

/** Sends what is waiting and fetches what is new. True when nothing is left unsent. */
export async function syncNow(): Promise<boolean> {
  await useList.getState().list?.sync();
  return useList.getState().unsent === 0;
}

/** True until it is known whether the list is empty: a new device first has to hear from the server. */
export function useIsListLoading(): boolean {
  const isOnline = useOnline();
  return useList(
    ({ list, isBroken, hasSynced, trouble }) => !isBroken && (!list || (!hasSynced && isOnline && !trouble)),
  );
}

/** The list with its live values, or null while it is not open. */
export function readOpenList(): ListedAnime[] | null {
  return useList.getState().list && listedNow();
}

export function onListChange(listener: () => void): () => void {
  return useList.subscribe(listener);
}
