import { firstEpisodes, MAX_EPISODE, NO_ENTRY, type Entry, type ListStatus } from '../list/index.ts';
import type { SourceRow, SourceStatus } from './source-row.ts';

const BY_DEFAULT: Partial<Record<SourceStatus, ListStatus>> = {
  watching: 'watching',
  completed: 'completed',
  planned: 'planned',
};
const WITH_ALL: typeof BY_DEFAULT = { ...BY_DEFAULT, paused: 'paused', dropped: 'dropped', repeating: 'completed' };

const SKIP_REASONS: Partial<Record<SourceStatus, string>> = {
  paused: 'Estava pausado.',
  dropped: 'Estava abandonado.',
  repeating: 'Estava sendo reassistido.',
};

export interface Destination {
  includeAll: boolean;
  isListed: boolean;
  /** Undefined when the catalog lacks the title. */
  catalogTotal: number | null | undefined;
  now: number;
}

export type Mapped = { notes: string[] } & (
  { outcome: 'skipped' | 'unmatched' } | { outcome: 'imported'; entry: Entry }
);

/** Brings a row within the list's rules, and says what it had to change. */
function fit(
  row: SourceRow,
  wanted: ListStatus,
  total: number | null,
): { status: ListStatus; progress: number; notes: string[] } {
  const notes: string[] = [];
  let progress = Math.min(row.progress, total || MAX_EPISODE);
  if (progress < row.progress)
    notes.push(`Progresso reduzido de ${row.progress} para ${progress}, o máximo deste anime.`);
  // Where the catalog knows no total, the source's still says how much a completed title had.
  const filled = total || (progress === 0 && row.total) || progress;
  if (wanted === 'completed' && progress < filled) {
    notes.push(`Estava completo com ${progress} de ${filled}: todos os episódios foram marcados.`);
    progress = filled;
  }
  const hasEnded = wanted === 'watching' && !!total && progress === total;
  if (hasEnded) notes.push('Tinha todos os episódios vistos: foi para Completos.');
  if (row.status === 'repeating') notes.push('Estava sendo reassistido: foi para Completos.');
  return { status: hasEnded ? 'completed' : wanted, progress, notes };
}

/** An imported entry has earned nothing. */
export function mapRow(row: SourceRow, { includeAll, isListed, catalogTotal, now }: Destination): Mapped {
  const wanted = (includeAll ? WITH_ALL : BY_DEFAULT)[row.status];
  if (!wanted)
    return { outcome: 'skipped', notes: [SKIP_REASONS[row.status] ?? 'A origem não diz em que situação ele está.'] };
  if (!row.malId) return { outcome: 'unmatched', notes: ['A origem não tem o código dele no MyAnimeList.'] };
  if (isListed) return { outcome: 'skipped', notes: ['Já estava na sua lista, e ficou como estava.'] };

  const { status, progress, notes } = fit(row, wanted, catalogTotal === undefined ? row.total : catalogTotal);
  const { score, startedAt, finishedAt } = row;
  if (finishedAt && status !== 'completed')
    notes.push('A data de término ficou de fora, porque ele não está completo.');
  if (catalogTotal === undefined) notes.push('Ainda não está no nosso catálogo: só você o vê, e ele não dá XP.');
  const entry = {
    ...NO_ENTRY,
    removed: false,
    status,
    score,
    private: row.private,
    watched: firstEpisodes(progress),
    updatedAt: now,
  };
  return {
    outcome: 'imported',
    notes,
    entry: { ...entry, startedAt, finishedAt: status === 'completed' ? finishedAt : null },
  };
}
