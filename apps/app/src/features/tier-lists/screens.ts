import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    TierGallery: undefined;
    TierList: { id: string };
  }
}

export const tierListScreens: ScreenDefinition[] = [
  {
    name: 'TierGallery',
    path: 'galeria',
    title: 'Tier lists',
    tab: 'community',
    order: 4,
    load: async () => (await import('./screens/tier-gallery-screen')).TierGalleryScreen,
  },
  {
    name: 'TierList',
    path: 'tier-list/:id',
    title: 'Tier list',
    load: async () => (await import('./screens/tier-list-screen')).TierListScreen,
  },
];
