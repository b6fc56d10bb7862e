export { api, absoluteUrl, messageOf } from './client';
export { useConfig } from './config';
export { useConnection, useOnline } from './connection';
export { goBack, navigate, replaceScreen, useParams, type ScreenDefinition, type ScreenName } from './navigation';
export { usePreferences } from './preferences';
export { useOpenStore } from './open-store';
export { queryClient, refresh, usePages, type Pages } from './query';
export {
  currentMember,
  endSession,
  onSignOut,
  refreshMe,
  startSession,
  updateMe,
  useIsStaff,
  useMe,
  withMember,
} from './session';
export { sendFrame, useSocketEvent, useSocketReady } from './socket';
