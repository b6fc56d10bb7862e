import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Feed: undefined;
  }
}

export const feedScreens: ScreenDefinition[] = [
  {
    name: 'Feed',
    path: 'novidades',
    title: 'Novidades',
    tab: 'community',
    order: 2,
    load: async () => (await import('./screens/feed-screen')).FeedScreen,
  },
];
