import type { SearchQuery } from '@anime/domain/search';
import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Catalog: undefined;
    Top: undefined;
    /** The titles of one studio, genre or voice. */
    Titles: Pick<SearchQuery, 'studio' | 'voice' | 'genre'>;
  }
}

export const catalogScreens: ScreenDefinition[] = [
  {
    name: 'Catalog',
    path: 'explorar',
    title: 'Buscar',
    tab: 'explore',
    order: 1,
    load: async () => (await import('./screens/catalog-screen')).CatalogScreen,
  },
  {
    name: 'Top',
    path: 'top-100',
    title: 'Top 100',
    tab: 'explore',
    order: 2,
    load: async () => (await import('./screens/top-screen')).TopScreen,
  },
  {
    name: 'Titles',
    path: 'animes',
    title: 'Animes',
    load: async () => (await import('./screens/titles-screen')).TitlesScreen,
  },
];
