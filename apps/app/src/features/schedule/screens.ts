import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Schedule: undefined;
    Seasons: undefined;
  }
}

export const scheduleScreens: ScreenDefinition[] = [
  {
    name: 'Schedule',
    path: 'calendario',
    title: 'Calendário',
    tab: 'explore',
    order: 3,
    load: async () => (await import('./screens/schedule-screen')).ScheduleScreen,
  },
  {
    name: 'Seasons',
    path: 'temporadas',
    title: 'Temporadas',
    load: async () => (await import('./screens/seasons-screen')).SeasonsScreen,
  },
];
