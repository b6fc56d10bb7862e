import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    MyList: undefined;
  }
}

export const listScreens: ScreenDefinition[] = [
  {
    name: 'MyList',
    path: 'minha-lista',
    title: 'Minha lista',
    tab: 'list',
    access: 'member',
    load: async () => (await import('./screens/my-list-screen')).MyListScreen,
  },
];
