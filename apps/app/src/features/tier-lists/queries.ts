import type { TierList } from '@anime/contract';
import { addItems, EMPTY_BOARD, type Board, type TierItem, type TierSubject } from '@anime/domain/tier-lists';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, navigate, usePages, withMember, type Pages } from '../../api';
import { randomId } from '../../platform/random-id';
import { showError } from '../../ui';
import { saveDraft, type Draft } from '../drafts';

/** What the editor edits. */
export type Sketch = Board & { title: string; subject: TierSubject };

export const draftKeyOf = (id: string): string => `tier:${id}`;

export function toDraft(id: string, sketch: Sketch): Draft {
  return { route: 'putTierList', params: { id }, body: { ...sketch, state: 'draft', autosave: true } };
}

/** The id is made here, so that a list can be started offline. */
export function startTierList(subject: TierSubject = 'other', items: TierItem[] = []): void {
  const id = randomId();
  const sketch = { ...addItems(EMPTY_BOARD, items), title: '', subject };
  withMember(() =>
    saveDraft(draftKeyOf(id), toDraft(id, sketch), false).then(() => navigate('TierEditor', { id }), showError),
  );
}

export function useTierList(id: string): UseQueryResult<TierList> {
  return useQuery({ queryKey: ['tier-lists', id], queryFn: () => api.getTierList({ params: { id } }), staleTime: 0 });
}

export function useTierLists(userId?: string): Pages<TierList> {
  return usePages(['tier-lists', { userId }], (cursor) => api.listTierLists({ query: { userId, cursor, limit: 10 } }));
}
