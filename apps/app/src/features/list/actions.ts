import { displayTitle } from '@anime/domain/catalog';
import {
  changesBetween,
  LIST_STATUSES,
  nextEpisode,
  NO_ENTRY,
  xpOf,
  type Change,
  type Entry,
  type ListStatus,
  type Range,
} from '@anime/domain/list';
import { formatNumber } from '@anime/domain/text';
import { navigate, withMember } from '../../api';
import { showToast } from '../../ui';
import { loadSummary } from '../catalog';
import { useList, type Titled } from './state';
import { STORAGE_FAILED } from './strings';

const entryOf = (animeId: number): Entry => useList.getState().items.get(animeId)?.entry ?? NO_ENTRY;

function store(title: Titled, changes: Change[]): boolean {
  const { list, isBroken } = useList.getState();
  if (list) list.edit(title, changes).catch(() => showToast(STORAGE_FAILED));
  else showToast(isBroken ? STORAGE_FAILED : 'Sua lista ainda está abrindo. Tente de novo em instantes.');
  return list !== null;
}

/** Applies a change and, given a message, announces it with its XP and "Desfazer". */
export function editEntry(title: Titled, change: Change, message?: string): void {
  withMember(async () => {
    const before = entryOf(title.animeId);
    if (!store(title, [change]) || !message) return;
    const after = entryOf(title.animeId);
    const xp = xpOf(after) - xpOf(before);
    const text = xp === 0 ? message : `${message} · ${xp > 0 ? '+' : '−'}${formatNumber(Math.abs(xp))} XP`;
    const undo = { label: 'Desfazer', onPress: () => store(title, changesBetween(after, before)) };
    showToast(text, undo);

    if (after.status !== 'completed' || before.status === 'completed') return;
    const sequel = (await loadSummary(title.animeId).catch(() => undefined))?.sequel;
    const isStillCurrent = entryOf(title.animeId).status === 'completed';
    if (sequel && isStillCurrent && entryOf(sequel).removed)
      showToast(text, { label: 'Ver continuação', onPress: () => navigate('Anime', { animeId: sequel }) }, undo);
  });
}

export function markEpisodes(title: Titled, [from, to]: Range, watched = true): void {
  const message =
    from === to ? `Episódio ${to} ${watched ? 'marcado' : 'desmarcado'}` : `Episódios ${from} a ${to} marcados`;
  editEntry(title, { type: 'episodes', ranges: [[from, to]], watched }, message);
}

export function markNext(title: Titled): void {
  const entry = entryOf(title.animeId);
  const episode = nextEpisode(entry.removed ? NO_ENTRY : entry, title.anime.episodes);
  if (episode) markEpisodes(title, [episode, episode]);
}

export function moveEntry(title: Titled, status: ListStatus): void {
  editEntry(title, { type: 'set', status }, `Agora em ${LIST_STATUSES[status]}`);
}

export function removeEntry(title: Titled): void {
  editEntry(title, { type: 'remove' }, `${displayTitle(title.anime)} saiu da lista`);
}
