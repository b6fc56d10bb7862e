// The bundled catalog: the same answers as the server's, without a network.
import { loadIndex, loadSearchIndex, loadShard } from '@anime/catalog/bundled';
import { ApiError, catalogErrors, DEFAULT_PAGE_SIZE, type AnimeDetail, type Page } from '@anime/contract';
import { franchiseOf, shardOf, unpackRow, type AnimeSummary, type IndexedAnime } from '@anime/domain/catalog';
import { searchCatalog, type SearchQuery } from '@anime/domain/search';

let unpacked: { titles: IndexedAnime[]; byId: Map<number, IndexedAnime> } | undefined;

async function loadTitles(): Promise<NonNullable<typeof unpacked>> {
  if (unpacked) return unpacked;
  const titles = (await loadIndex()).rows.map(unpackRow);
  return (unpacked ??= { titles, byId: new Map(titles.map((anime) => [anime.mal_id, anime])) });
}

function pageFrom(titles: AnimeSummary[], start: number): Page<AnimeSummary> {
  const end = start + DEFAULT_PAGE_SIZE;
  return { items: titles.slice(start, end), nextCursor: titles.length > end ? String(end) : null };
}

export async function loadSummary(id: number): Promise<IndexedAnime | undefined> {
  return (await loadTitles()).byId.get(id);
}

export async function searchSnapshot(query: SearchQuery, cursor = '0'): Promise<Page<AnimeSummary>> {
  const [{ titles }, index] = await Promise.all([loadTitles(), loadSearchIndex()]);
  return pageFrom(searchCatalog(titles, index, query, Number(cursor) + DEFAULT_PAGE_SIZE + 1), Number(cursor));
}

export async function topOfSnapshot(cursor = '0'): Promise<Page<AnimeSummary>> {
  const ranked = (await loadTitles()).titles.filter((anime) => anime.rank);
  return pageFrom(
    ranked.sort((a, b) => Number(a.rank) - Number(b.rank)),
    Number(cursor),
  );
}

export async function detailOfSnapshot(id: number): Promise<AnimeDetail> {
  const [{ byId }, shard] = await Promise.all([loadTitles(), loadShard(shardOf(id))]);
  const anime = shard.find((candidate) => candidate.mal_id === id);
  if (!anime)
    throw new ApiError(catalogErrors.unknownAnime, {
      message: 'Este anime não está no catálogo guardado neste aparelho.',
    });
  return { ...anime, members: null, franchise: franchiseOf<IndexedAnime>(anime, (other) => byId.get(other)) };
}

export async function allSummaries(): Promise<IndexedAnime[]> {
  return (await loadTitles()).titles;
}
