import type { ScreenDefinition } from '../../api';

declare module '../../api/navigation' {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    GoogleSignUp: undefined;
  }
}

export const accountScreens: ScreenDefinition[] = [
  {
    name: 'SignIn',
    path: 'entrar',
    title: 'Entrar',
    load: async () => (await import('./screens/sign-in-screen')).SignInScreen,
  },
  {
    name: 'SignUp',
    path: 'criar-conta',
    title: 'Criar conta',
    load: async () => (await import('./screens/sign-up-screen')).SignUpScreen,
  },
  {
    name: 'GoogleSignUp',
    path: 'escolher-nome',
    title: 'Falta pouco',
    load: async () => (await import('./screens/google-sign-up-screen')).GoogleSignUpScreen,
  },
];
