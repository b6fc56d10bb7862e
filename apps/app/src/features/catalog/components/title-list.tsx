import SearchX from 'lucide-react-native/icons/search-x';
import type { AnimeSummary } from '@anime/domain/catalog';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GUTTER, PagedList, useIsWide, type Action } from '../../../ui';
import type { TitlePages } from '../queries';
import { AnimeCard, AnimeRow } from './anime-tiles';
import { StaleNote } from './stale-note';

interface TitleListProps {
  pages: TitlePages;
  showsPlaces?: boolean;
  emptyActions?: Action[];
}

/** Rows on a phone and a poster grid in a wide window. */
export function TitleList({ pages, showsPlaces, emptyActions }: TitleListProps): ReactElement {
  const isWide = useIsWide();
  const list = useRef<FlashListRef<AnimeSummary>>(null);
  // Other results start from their top.
  const firstPage = pages.query.data?.pages[0];
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [firstPage]);
  return (
    <>
      {pages.query.data?.pages.some((page) => page.isStale) && (
        <View style={{ paddingHorizontal: GUTTER, paddingVertical: 4 }}>
          <StaleNote />
        </View>
      )}
      <PagedList
        ref={list}
        pages={pages}
        cellWidth={isWide ? 160 : undefined}
        rowHeight={84}
        keyExtractor={(anime) => String(anime.mal_id)}
        renderItem={({ item }) =>
          isWide ? (
            <AnimeCard anime={item} place={showsPlaces ? item.rank : null} />
          ) : (
            <AnimeRow anime={item} showsPlace={showsPlaces} />
          )
        }
        empty={{
          icon: SearchX,
          title: 'Nenhum anime encontrado',
          message: 'Tente outro nome ou menos filtros.',
          actions: emptyActions,
        }}
      />
    </>
  );
}
