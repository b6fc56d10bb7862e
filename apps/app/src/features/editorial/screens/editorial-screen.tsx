import { ARTICLE_CATEGORIES, type ArticleTeaser } from '@anime/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactElement } from 'react';
import { Chip, optionsOf, PagedList, Row, useIsWide } from '../../../ui';
import { ArticleRow } from '../components/article-rows';
import { useArticles } from '../queries';

export function EditorialScreen(): ReactElement {
  const [category, setCategory] = useState<ArticleTeaser['category']>();
  const chips = [{ value: undefined, label: 'Tudo' }, ...optionsOf(ARTICLE_CATEGORIES)].map(({ value, label }) => (
    <Chip key={label} label={label} selected={value === category} onPress={() => setCategory(value)} />
  ));
  return (
    <PagedList
      pages={useArticles({ category })}
      cellWidth={useIsWide() ? 440 : undefined}
      rowHeight={100}
      ListHeaderComponent={
        <Row wrap style={{ rowGap: 0 }}>
          {chips}
        </Row>
      }
      renderItem={({ item }) => <ArticleRow article={item} />}
      empty={{
        icon: Newspaper,
        title: 'Nada publicado aqui ainda',
        actions: category && [{ label: 'Ver tudo', onPress: () => setCategory(undefined) }],
      }}
    />
  );
}
