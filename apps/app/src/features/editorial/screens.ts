import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Editorial: undefined;
    Article: { id: string };
    Desk: undefined;
    ArticleEditor: { id?: string } | undefined;
  }
}

export const editorialScreens: ScreenDefinition[] = [
  {
    name: 'Editorial',
    path: 'editorial',
    title: 'Editorial',
    tab: 'explore',
    order: 4,
    load: async () => (await import('./screens/editorial-screen')).EditorialScreen,
  },
  {
    name: 'Article',
    path: 'artigo/:id',
    title: 'Artigo',
    load: async () => (await import('./screens/article-screen')).ArticleScreen,
  },
  {
    name: 'Desk',
    path: 'equipe/editorial',
    title: 'Mesa editorial',
    access: 'staff',
    load: async () => (await import('./screens/desk-screen')).DeskScreen,
  },
  {
    name: 'ArticleEditor',
    path: 'equipe/artigo/:id?',
    title: 'Escrever artigo',
    access: 'staff',
    load: async () => (await import('./screens/article-editor-screen')).ArticleEditorScreen,
  },
];
