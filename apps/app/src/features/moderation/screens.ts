import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Moderation: undefined;
    Notices: undefined;
  }
}

export const moderationScreens: ScreenDefinition[] = [
  {
    name: 'Moderation',
    path: 'equipe/moderacao',
    title: 'Moderação',
    access: 'staff',
    load: async () => (await import('./screens/moderation-screen')).ModerationScreen,
  },
  {
    name: 'Notices',
    path: 'avisos',
    title: 'Avisos da moderação',
    access: 'member',
    load: async () => (await import('./screens/notices-screen')).NoticesScreen,
  },
];
