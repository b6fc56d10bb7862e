import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    /** Without an id, adds a title. */
    CatalogEditor: { animeId?: number } | undefined;
  }
}

export const catalogEditorScreens: ScreenDefinition[] = [
  {
    name: 'CatalogEditor',
    path: 'equipe/catalogo/:animeId?',
    numbers: ['animeId'],
    title: 'Editar catálogo',
    access: 'staff',
    load: async () => (await import('./screens/catalog-editor-screen')).CatalogEditorScreen,
  },
];
