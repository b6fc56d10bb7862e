import { blankReplica, viewOf, xpOf, type PendingEdit, type Replica } from '@anime/domain/list';
import { useList, type ListedAnime, type Titled } from '../state';

/** Keeps `useList` equal to the stored replicas plus the edits that are still on their way to storage. */
export interface ListView {
  replicas: ReadonlyMap<number, Replica>;
  replicaOf(title: Titled): Replica;
  takeStored(replicas: Replica[]): void;
  /** Returns a function to call once the write has ended, either way. */
  showUnsaved(base: Replica, edits: PendingEdit[]): () => void;
}

function sectionOf(item: ListedAnime | undefined): string {
  return item && !item.entry.removed ? `${item.entry.status} ${item.entry.favorite}` : '';
}

export function createListView(isOpen: () => boolean): ListView {
  const replicas = new Map<number, Replica>();
  const unsaved = new Set<PendingEdit>();
  const waiting = new Map<number, { edits: number; xp: number }>();

  function publish(changed: Replica[]): void {
    if (!isOpen()) return;
    const { items: before, shape } = useList.getState();
    const items = new Map(before);
    for (const replica of changed) {
      const { animeId, anime, inCatalog } = replica;
      for (const edit of unsaved) if (replica.pending.some(({ id }) => id === edit.id)) unsaved.delete(edit);
      const pending = [...replica.pending, ...[...unsaved].filter((edit) => edit.animeId === animeId)];
      const entry = viewOf({ ...replica, pending });
      items.set(animeId, { animeId, anime, inCatalog, entry });
      if (pending.length > 0) waiting.set(animeId, { edits: pending.length, xp: xpOf(entry) - xpOf(replica.entry) });
      else waiting.delete(animeId);
    }
    const isReshaped = changed.some(({ animeId }) => sectionOf(before.get(animeId)) !== sectionOf(items.get(animeId)));
    const total = (field: 'edits' | 'xp'): number => [...waiting.values()].reduce((sum, each) => sum + each[field], 0);
    useList.setState({ items, shape: shape + Number(isReshaped), unsent: total('edits'), unsentXp: total('xp') });
  }

  const replicaOf = ({ animeId, anime }: Titled): Replica => replicas.get(animeId) ?? blankReplica(animeId, anime);

  return {
    replicas,
    replicaOf,
    takeStored(stored) {
      for (const replica of stored) replicas.set(replica.animeId, replica);
      publish(stored);
    },
    showUnsaved(base, edits) {
      for (const edit of edits) unsaved.add(edit);
      publish([base]);
      return () => {
        if (edits.filter((edit) => unsaved.delete(edit)).length > 0) publish([replicaOf(base)]);
      };
    },
  };
}
