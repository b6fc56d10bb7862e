import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Calendar: undefined;
  }
}

export const reminderScreens: ScreenDefinition[] = [
  {
    name: 'Calendar',
    path: 'meu-calendario',
    title: 'Episódios no calendário',
    access: 'member',
    load: async () => (await import('./screens/calendar-screen')).CalendarScreen,
  },
];
