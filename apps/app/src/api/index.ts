export { api, absoluteUrl, messageOf } from './client';
export { useConfig } from './config';
export { useConnection, useOnline } from './connection';
export { goBack, navigate, replaceScreen, useParams, type ScreenDefinition, type ScreenName } from './navigation';
export { usePreferences } from './preferences';
export { queryClient, usePages, type Pages } from './query';
export { endSession, onSignOut, refreshMe, startSession, updateMe, useIsStaff, useMe, withMember } from './session';
export { sendFrame, useSocketEvent, useSocketReady } from './socket';
