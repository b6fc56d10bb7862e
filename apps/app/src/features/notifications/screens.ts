import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notificationScreens: ScreenDefinition[] = [
  {
    name: 'Notifications',
    path: 'notificacoes',
    title: 'Notificações',
    access: 'member',
    load: async () => (await import('./screens/notifications-screen')).NotificationsScreen,
  },
];
