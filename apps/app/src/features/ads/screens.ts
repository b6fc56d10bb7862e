import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Sponsors: undefined;
  }
}

export const adScreens: ScreenDefinition[] = [
  {
    name: 'Sponsors',
    path: 'equipe/patrocinadores',
    title: 'Patrocinadores',
    access: 'staff',
    load: async () => (await import('./screens/sponsors-screen')).SponsorsScreen,
  },
];
