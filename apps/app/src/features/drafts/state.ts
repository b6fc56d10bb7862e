import { ApiError, isApiError, type RouteInput, type Routes } from '@anime/contract';
import { create } from 'zustand';
import { api, messageOf, refresh } from '../../api';
import type { DeviceTable } from '../../api/device-store';
import type { OpenStore } from '../../api/open-store';

/** A draft is the call that would save it. */
export type Draft =
  | ({ route: 'putReview' } & RouteInput<Routes['putReview']>)
  | ({ route: 'putTierList' } & RouteInput<Routes['putTierList']>);

export interface StoredDraft {
  key: string;
  /** Null once it was published or deleted. */
  draft: Draft | null;
  savedAt: number;
  /** `local` holds changes to something published, which reach the server only by publishing them. */
  status: 'unsent' | 'sent' | 'local';
  /** Why the server would not take it. It stays on the device. */
  refusal?: string;
}

export const useDrafts = create<{ table: DeviceTable<StoredDraft> | null; drafts: Record<string, StoredDraft> }>(
  () => ({ table: null, drafts: {} }),
);
let sending = Promise.resolve();

export function useDraft(key: string): StoredDraft | undefined {
  return useDrafts(({ drafts }) => (drafts[key]?.draft ? drafts[key] : undefined));
}

export function useUnsentDrafts(): number {
  return useDrafts(
    ({ drafts }) => Object.values(drafts).filter(({ draft, status }) => draft && status !== 'sent').length,
  );
}

export async function openDrafts({ store, closing }: OpenStore): Promise<void> {
  const table = store.table<StoredDraft>('drafts', ({ status }) => Number(status === 'unsent'));
  closing.addEventListener('abort', () => useDrafts.setState({ table: null, drafts: {} }));
  await table.watch(
    (changed) =>
      closing.aborted ||
      useDrafts.setState(({ drafts }) => ({
        drafts: { ...drafts, ...Object.fromEntries(changed.map((stored) => [stored.key, stored])) },
      })),
  );
  if (!closing.aborted) useDrafts.setState({ table });
}

async function send(table: DeviceTable<StoredDraft>): Promise<void> {
  for (const { key, draft, savedAt } of await table.unsent()) {
    if (!draft || useDrafts.getState().table !== table) return;
    const outcome = await (draft.route === 'putReview' ? api.putReview(draft) : api.putTierList(draft)).then(
      () => ({ status: 'sent' as const }),
      (error) =>
        isApiError(error) && !error.isTransient && error.status !== 401
          ? { status: 'local' as const, refusal: messageOf(error) }
          : Promise.reject(error),
    );
    await table.update([key], (stored) => (stored?.savedAt === savedAt ? { ...stored, ...outcome } : stored));
    void refresh('drafts');
  }
}

/** What cannot be sent now stays queued. */
export function sendDrafts(): Promise<void> {
  const { table } = useDrafts.getState();
  return (sending = sending.then(() => (table ? send(table) : undefined)).catch(() => {}));
}

async function write(key: string, draft: Draft | null, status: StoredDraft['status']): Promise<void> {
  const { table } = useDrafts.getState();
  if (!table)
    throw new ApiError({
      code: 'deviceStorage',
      status: 0,
      message: 'Não foi possível guardar o rascunho neste aparelho.',
    });
  await table.update([key], () => ({ key, draft, status, savedAt: Date.now() }));
}

export async function saveDraft(key: string, draft: Draft, isPublished: boolean): Promise<void> {
  await write(key, draft, isPublished ? 'local' : 'unsent');
  void sendDrafts();
}

/** Also waits for a save under way, which could otherwise bring a deleted draft back. */
export async function dropDraft(key: string): Promise<void> {
  await write(key, null, 'sent');
  await sending;
}
