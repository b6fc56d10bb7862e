import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Import: undefined;
    ImportJob: { id: string };
  }
}

export const importScreens: ScreenDefinition[] = [
  {
    name: 'Import',
    path: 'importar',
    title: 'Importar lista',
    access: 'member',
    load: async () => (await import('./screens/import-screen')).ImportScreen,
  },
  {
    name: 'ImportJob',
    path: 'importar/:id',
    title: 'Importação',
    access: 'member',
    load: async () => (await import('./screens/import-job-screen')).ImportJobScreen,
  },
];
