import type { ReactElement, ReactNode } from 'react';
import type { Pages } from '../api/query';
import { Button } from './button';
import { Column } from './layout';
import { ErrorState, Skeleton } from './states';
import { Text } from './text';

interface PagedStackProps<Item> {
  pages: Pages<Item>;
  empty: string;
  gap?: number;
  children(item: Item): ReactNode;
}

/** Pages inside a screen that scrolls by itself, with a button for more. */
export function PagedStack<Item>({
  pages: { query, items },
  empty,
  gap = 12,
  children,
}: PagedStackProps<Item>): ReactElement {
  if (!query.data)
    return query.isError || query.isPaused ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
  return (
    <Column gap={gap}>
      {items.length === 0 ? <Text tone="muted">{empty}</Text> : items.map((item) => children(item))}
      {query.hasNextPage && (
        <Button kind="secondary" label="Ver mais" busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
      )}
    </Column>
  );
}
