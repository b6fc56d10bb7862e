import { ARTICLE_CATEGORIES, type ArticleTeaser } from '@anime/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { navigate } from '../../../api';
import { Column, ErrorState, formatAgo, Poster, Section, Skeleton, Text, Touchable, useNow } from '../../../ui';
import { useArticles } from '../queries';

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 } });

/** Chooses the generated cover. */
export const seedOf = ({ anime, title }: ArticleTeaser): number => anime[0]?.mal_id ?? title.length;

export function ArticleRow({ article }: { article: ArticleTeaser }): ReactElement {
  const [{ id, title, summary, category, coverUrl, publishedAt }, now] = [article, useNow()];
  return (
    <Touchable role="link" onPress={() => navigate('Article', { id })} style={styles.row}>
      <Poster animeId={seedOf(article)} url={coverUrl} width={84} aspectRatio={1} />
      <Column fill gap={2}>
        <Text
          variant="caption"
          tone="accent"
          bold
        >{`${ARTICLE_CATEGORIES[category]} · ${formatAgo(publishedAt ?? now, now)}`}</Text>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {summary}
        </Text>
      </Column>
    </Touchable>
  );
}

export function LatestArticles(): ReactElement {
  const { items, query } = useArticles({ limit: 5 });
  return (
    <Section title="Editorial" action={{ label: 'Todos os artigos', onPress: () => navigate('Editorial') }}>
      {!query.data &&
        (query.isError || query.isPaused ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton height={88} count={5} />
        ))}
      <Column>
        {items.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </Column>
    </Section>
  );
}
