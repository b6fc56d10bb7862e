import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Ranking: undefined;
  }
}

export const rankingScreens: ScreenDefinition[] = [
  {
    name: 'Ranking',
    path: 'classificacao',
    title: 'Ranking',
    tab: 'community',
    order: 5,
    load: async () => (await import('./screens/ranking-screen')).RankingScreen,
  },
];
