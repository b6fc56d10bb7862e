import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Review: { id: string };
    ReviewEditor: { animeId: number };
  }
}

export const reviewScreens: ScreenDefinition[] = [
  {
    name: 'Review',
    path: 'resenha/:id',
    title: 'Resenha',
    load: async () => (await import('./screens/review-screen')).ReviewScreen,
  },
  {
    name: 'ReviewEditor',
    path: 'anime/:animeId/resenha',
    title: 'Sua resenha',
    numbers: ['animeId'],
    access: 'member',
    load: async () => (await import('./screens/review-editor-screen')).ReviewEditorScreen,
  },
];
