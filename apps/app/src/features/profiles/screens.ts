import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Members: undefined;
    MemberList: { id: string };
  }
}

export const profileScreens: ScreenDefinition[] = [
  {
    name: 'Members',
    path: 'membros',
    title: 'Membros',
    access: 'member',
    load: async () => (await import('./screens/members-screen')).MembersScreen,
  },
  {
    name: 'MemberList',
    path: 'membro/:id/lista',
    title: 'Lista',
    access: 'member',
    load: async () => (await import('./screens/member-list-screen')).MemberListScreen,
  },
];
