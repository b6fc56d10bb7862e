import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Chat: undefined;
  }
}

export const chatScreens: ScreenDefinition[] = [
  {
    name: 'Chat',
    path: 'bate-papo',
    title: 'Bate-papo',
    tab: 'community',
    order: 1,
    load: async () => (await import('./screens/chat-screen')).ChatScreen,
  },
];
