import type { Article, ArticleTeaser } from '@anime/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, usePages, type Pages } from '../../api';

export function useArticles(query: { category?: ArticleTeaser['category']; limit?: number }): Pages<ArticleTeaser> {
  return usePages(['articles', query], (cursor) => api.listArticles({ query: { ...query, cursor } }));
}

export function useArticle(id: string): UseQueryResult<Article> {
  return useQuery({ queryKey: ['articles', id], queryFn: () => api.getArticle({ params: { id } }) });
}
