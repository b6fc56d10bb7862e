import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@anime/contract';
import type { AnimeSummary } from '@anime/domain/catalog';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { PagedStack, SearchField } from '../../../ui';
import { useSearch } from '../queries';
import { AnimeRow } from './anime-tiles';

/** A search with its results, for the inside of a sheet. */
export function AnimePicker({ onPick }: { onPick(anime: AnimeSummary): void }): ReactElement {
  const [text, setText] = useState('');
  const typed = useDeferredValue(text.trim());
  const pages = useSearch({ q: typed.length >= MIN_QUERY_LENGTH ? typed : undefined });
  return (
    <>
      <SearchField label="Buscar no catálogo" maxLength={MAX_QUERY_LENGTH} value={text} onChangeText={setText} />
      <PagedStack pages={pages} gap={0} empty="Nenhum anime encontrado">
        {(anime) => <AnimeRow key={anime.mal_id} anime={anime} onPress={onPick} />}
      </PagedStack>
    </>
  );
}
