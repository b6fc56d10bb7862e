import type { ScreenDefinition } from '../api';
import { accountScreens } from '../features/accounts/screens';
import { catalogScreens } from '../features/catalog/screens';
import { listScreens } from '../features/list/screens';
import { scheduleScreens } from '../features/schedule/screens';
import { catalogEditorScreens } from '../features/catalog-editor/screens';
import { importScreens } from '../features/imports/screens';
import { moderationScreens } from '../features/moderation/screens';
import { chatScreens } from '../features/chat/screens';
import { reviewScreens } from '../features/reviews/screens';
import { feedScreens } from '../features/feeds/screens';
import { rankingScreens } from '../features/ranking/screens';
import { guildScreens } from '../features/guild/screens';
import { notificationScreens } from '../features/notifications/screens';
import { profileScreens } from '../features/profiles/screens';
import { tierListScreens } from '../features/tier-lists/screens';
import { tierEditorScreens } from '../features/tier-editor/screens';
import { pollScreens } from '../features/polls/screens';
import { editorialScreens } from '../features/editorial/screens';
import { credentialScreens } from '../features/credentials/screens';
import { privacyScreens } from '../features/privacy/screens';
import { reminderScreens } from '../features/reminders/screens';
import { adScreens } from '../features/ads/screens';
import { HomeScreen } from './screens/home-screen';

declare module '../api/navigation' {
  interface ScreenParams {
    NotFound: undefined;
  }
}

const composedScreens: ScreenDefinition[] = [
  { name: 'Home', path: '', title: 'Início', tab: 'home', load: async () => HomeScreen },
  {
    name: 'Profile',
    path: 'perfil',
    title: 'Perfil',
    tab: 'profile',
    load: async () => (await import('./screens/profile-screen')).ProfileScreen,
  },
  {
    name: 'Settings',
    path: 'configuracoes',
    title: 'Configurações',
    load: async () => (await import('./screens/settings-screen')).SettingsScreen,
  },
  {
    name: 'Anime',
    path: 'anime/:animeId',
    numbers: ['animeId'],
    title: 'Anime',
    load: async () => (await import('./screens/anime-screen')).AnimeScreen,
  },
  {
    name: 'Member',
    path: 'membro/:id',
    title: 'Perfil',
    load: async () => (await import('./screens/member-screen')).MemberScreen,
  },
  {
    name: 'NotFound',
    path: '*',
    title: 'Página não encontrada',
    load: async () => (await import('./screens/not-found-screen')).NotFoundScreen,
  },
];

export const SCREENS: ScreenDefinition[] = [
  composedScreens,
  // One line per feature.
  accountScreens,
  catalogScreens,
  listScreens,
  scheduleScreens,
  catalogEditorScreens,
  importScreens,
  moderationScreens,
  chatScreens,
  reviewScreens,
  feedScreens,
  rankingScreens,
  guildScreens,
  notificationScreens,
  profileScreens,
  tierListScreens,
  tierEditorScreens,
  pollScreens,
  editorialScreens,
  credentialScreens,
  privacyScreens,
  reminderScreens,
  adScreens,
].flat();
