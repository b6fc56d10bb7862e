import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    Account: undefined;
    ForgotPassword: undefined;
    ResetPassword: { secret: string };
    VerifyEmail: { secret: string };
  }
}

export const credentialScreens: ScreenDefinition[] = [
  {
    name: 'Account',
    path: 'conta',
    title: 'Conta e segurança',
    access: 'member',
    load: async () => (await import('./screens/account-screen')).AccountScreen,
  },
  {
    name: 'ForgotPassword',
    path: 'esqueci-a-senha',
    title: 'Esqueci minha senha',
    load: async () => (await import('./screens/forgot-password-screen')).ForgotPasswordScreen,
  },
  {
    name: 'ResetPassword',
    path: 'nova-senha/:secret',
    title: 'Nova senha',
    load: async () => (await import('./screens/reset-password-screen')).ResetPasswordScreen,
  },
  {
    name: 'VerifyEmail',
    path: 'confirmar-email/:secret',
    title: 'Confirmar e-mail',
    load: async () => (await import('./screens/verify-email-screen')).VerifyEmailScreen,
  },
];
