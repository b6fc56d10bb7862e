import type { ReactElement } from 'react';
import { messageOf } from '../api/client';
import type { Pages } from '../api/query';
import { List, type ListProps } from './list';
import { Notice } from './notice';
import { EmptyState, ErrorState, Skeleton, type EmptyStateProps } from './states';

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  pages: Pages<Item>;
  empty: EmptyStateProps;
  /** For the skeleton. */
  rowHeight?: number;
}

/** A list over `usePages` that draws every state, loads more near its end and refreshes by a pull. */
export function PagedList<Item>({
  pages: { query, items },
  empty,
  rowHeight,
  ...props
}: PagedListProps<Item>): ReactElement {
  function renderEmpty(): ReactElement {
    if (query.isError || query.isPaused) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return query.isPending ? <Skeleton height={rowHeight} count={6} /> : <EmptyState {...empty} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <Skeleton height={rowHeight} />;
    if (!query.isError || items.length === 0) return null;
    const onPress = (): unknown => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
    return <Notice message={messageOf(query.error)} action={{ label: 'Tentar de novo', onPress }} />;
  }

  return (
    <List
      data={items}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && void query.fetchNextPage()}
      onEndReachedThreshold={1}
      onRefresh={() => void query.refetch()}
      refreshing={false}
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      {...props}
    />
  );
}
