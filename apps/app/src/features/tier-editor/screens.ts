import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    TierEditor: { id: string };
  }
}

export const tierEditorScreens: ScreenDefinition[] = [
  {
    name: 'TierEditor',
    path: 'tier-list/:id/editar',
    title: 'Editar tier list',
    access: 'member',
    load: async () => (await import('./screens/tier-editor-screen')).TierEditorScreen,
  },
];
