import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Polls: undefined;
    Poll: { id: string };
    PollEditor: { id?: string } | undefined;
  }
}

export const pollScreens: ScreenDefinition[] = [
  {
    name: 'Polls',
    path: 'enquetes',
    title: 'Enquetes',
    tab: 'community',
    order: 3,
    load: async () => (await import('./screens/polls-screen')).PollsScreen,
  },
  {
    name: 'Poll',
    path: 'enquete/:id',
    title: 'Enquete',
    load: async () => (await import('./screens/poll-screen')).PollScreen,
  },
  {
    name: 'PollEditor',
    path: 'nova-enquete',
    title: 'Nova enquete',
    access: 'member',
    load: async () => (await import('./screens/poll-editor-screen')).PollEditorScreen,
  },
];
