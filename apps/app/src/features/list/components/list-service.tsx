import { useEffect } from 'react';
import { onSignOut, useConnection, useSocketEvent } from '../../../api';
import { openDeviceStore } from '../../../api/device-store';
import { useList } from '../state';
import { openList } from '../store/open-list';

/** Keeps the member's list open, and syncs it on start, reconnection, return to the app and a hint from the server. */
export function ListService({ userId }: { userId: string }): null {
  const list = useList((state) => state.list);
  const isActive = useConnection(({ isOnline, isInForeground }) => isOnline && isInForeground);

  useEffect(() => {
    const closing = new AbortController();
    const opening = openDeviceStore(userId);
    opening
      .then((store) => openList(userId, store, closing.signal))
      .catch(() => closing.signal.aborted || useList.setState({ isBroken: true }));
    const stopListening = onSignOut(async () => {
      closing.abort();
      await (await opening).erase();
    });
    return () => {
      stopListening();
      if (!closing.signal.aborted) opening.then((store) => store.close()).catch(() => {});
      closing.abort();
    };
  }, [userId]);

  useEffect(() => void (isActive && list?.sync()), [list, isActive]);
  useSocketEvent('ready', () => list?.sync());
  useSocketEvent('onListChanged', ({ rev }) => list?.sync(rev));
  return null;
}
