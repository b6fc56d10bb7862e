import { progressOf, type Entry, type ListStatus } from '@anime/domain/list';

/** For one anime. The tabs use the plural names of `LIST_STATUSES`. */
export const STATUS_OF_ONE: Record<ListStatus, string> = {
  watching: 'Assistindo',
  completed: 'Completo',
  planned: 'Planejo assistir',
  paused: 'Pausado',
  dropped: 'Abandonado',
};

export const STORAGE_FAILED = 'Não foi possível salvar neste aparelho. Libere espaço e tente de novo.';

/** "11/28", or "1100/?" when the total is unknown. */
export function describeProgress(entry: Pick<Entry, 'watched'>, total: number | null): string {
  return `${progressOf(entry, total)}/${total || '?'}`;
}
