import { useEffect } from 'react';
import { useConnection, useOpenStore, useSocketEvent } from '../../../api';
import { useList } from '../state';
import { openList } from '../store/open-list';

/** Keeps the member's list open, and syncs it on start, reconnection, return to the app and a hint from the server. */
export function ListService({ userId }: { userId: string }): null {
  const [{ opened, isBroken }, list] = [useOpenStore(), useList((state) => state.list)];
  const isActive = useConnection(({ isOnline, isInForeground }) => isOnline && isInForeground);

  useEffect(() => useList.setState({ isBroken }), [isBroken]);
  useEffect(() => {
    if (opened && !opened.closing.aborted)
      openList(userId, opened.store, opened.closing).catch(
        () => opened.closing.aborted || useList.setState({ isBroken: true }),
      );
  }, [userId, opened]);
  useEffect(() => void (isActive && list?.sync()), [list, isActive]);
  useSocketEvent('ready', () => list?.sync());
  useSocketEvent('onListChanged', ({ rev }) => list?.sync(rev));
  return null;
}
