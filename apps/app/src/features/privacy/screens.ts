import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Terms: undefined;
    Blocked: undefined;
    DeleteAccount: undefined;
  }
}

export const privacyScreens: ScreenDefinition[] = [
  {
    name: 'Terms',
    path: 'termos',
    title: 'Termos, regras e privacidade',
    load: async () => (await import('./screens/terms-screen')).TermsScreen,
  },
  {
    name: 'Blocked',
    path: 'bloqueados',
    title: 'Membros bloqueados',
    access: 'member',
    load: async () => (await import('./screens/blocked-screen')).BlockedScreen,
  },
  {
    name: 'DeleteAccount',
    path: 'excluir-conta',
    title: 'Excluir conta e dados',
    access: 'member',
    load: async () => (await import('./screens/delete-account-screen')).DeleteAccountScreen,
  },
];
