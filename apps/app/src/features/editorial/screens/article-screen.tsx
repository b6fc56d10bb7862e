import { ARTICLE_CATEGORIES, pagePaths } from '@anime/contract';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { navigate, useIsStaff, useParams } from '../../../api';
import {
  Byline,
  Column,
  formatDay,
  Heading,
  IconButton,
  Loaded,
  openMenu,
  Poster,
  Screen,
  Section,
  sharePage,
  Shelf,
  Text,
} from '../../../ui';
import { AnimeCard } from '../../catalog';
import { Comments } from '../../comments';
import { contentActions } from '../../moderation';
import { seedOf } from '../components/article-rows';
import { Markdown } from '../components/markdown';
import { useArticle } from '../queries';

export function ArticleScreen(): ReactElement {
  const { id } = useParams<'Article'>();
  const [query, isStaff] = [useArticle(id), useIsStaff()];
  const { data } = query;
  const showMenu = (): unknown =>
    data &&
    openMenu('Artigo', [
      { label: 'Compartilhar', onPress: () => sharePage(data.title, pagePaths.article(id)) },
      isStaff && { label: 'Editar', onPress: () => navigate('ArticleEditor', { id }) },
      ...contentActions({ targetType: 'article', targetId: id }, data.author, 'artigo'),
    ]);

  return (
    <Screen
      title={data?.title}
      hidesTitle
      actions={data && <IconButton icon={EllipsisVertical} label="Opções do artigo" onPress={showMenu} />}
    >
      <Loaded query={query}>
        {(article) => (
          <>
            <Poster animeId={seedOf(article)} url={article.coverUrl} aspectRatio={article.coverUrl ? 16 / 9 : 5 / 2} />
            <Column gap={4}>
              <Text
                variant="small"
                tone="accent"
                bold
              >{`${ARTICLE_CATEGORIES[article.category]} · ${article.publishedAt ? formatDay(article.publishedAt) : 'rascunho'}`}</Text>
              <Heading level={1}>{article.title}</Heading>
              {article.author ? (
                <Byline author={article.author} />
              ) : (
                <Text variant="small" tone="muted">
                  {article.modelWritten ? 'Guilda Anime · texto escrito por um modelo de IA' : 'Guilda Anime'}
                </Text>
              )}
              <Markdown text={article.body} />
            </Column>
            {article.anime.length > 0 && (
              <Section title="Neste artigo">
                <Shelf>
                  {article.anime.map((anime) => (
                    <AnimeCard key={anime.mal_id} anime={anime} width={116} />
                  ))}
                </Shelf>
              </Section>
            )}
            {article.publishedAt && (
              <Section title="Comentários">
                <Comments targetType="article" targetId={id} />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
