import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Guild: undefined;
  }
}

export const guildScreens: ScreenDefinition[] = [
  {
    name: 'Guild',
    path: 'guilda',
    title: 'Guilda',
    access: 'member',
    load: async () => (await import('./screens/guild-screen')).GuildScreen,
  },
];
