import type { CommunityItem, WatchingItem } from '@anime/contract';
import { api, useMe, usePages, usePreferences, type Pages } from '../../api';

function useFollowing(): boolean {
  const [me, showsFollowedOnly] = [useMe(), usePreferences((preferences) => preferences.showsFollowedOnly)];
  return !!me && showsFollowedOnly;
}

export function useWatchingFeed(): Pages<WatchingItem> {
  const following = useFollowing();
  return usePages(['feed', 'watching', following], (cursor) =>
    api.getWatchingFeed({ query: { cursor, following, limit: 8 } }),
  );
}

export function useCommunityFeed(): Pages<CommunityItem> {
  const following = useFollowing();
  return usePages(['feed', 'community', following], (cursor) => api.getCommunityFeed({ query: { cursor, following } }));
}
