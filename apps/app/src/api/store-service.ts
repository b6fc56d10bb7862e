import { useEffect } from 'react';
import { openDeviceStore } from './device-store';
import { useOpenStore } from './open-store';
import { onSignOut } from './session';

/** Keeps the member's database open. Signing out erases it; an ended session only closes it. */
export function StoreService({ userId }: { userId: string }): null {
  useEffect(() => {
    const closing = new AbortController();
    const opening = openDeviceStore(userId);
    opening.then(
      (store) => closing.signal.aborted || useOpenStore.setState({ opened: { store, closing: closing.signal } }),
      () => useOpenStore.setState({ isBroken: true }),
    );
    const stopListening = onSignOut(async () => {
      closing.abort();
      await (await opening).close();
      await (await openDeviceStore(userId)).erase();
    });
    return () => {
      stopListening();
      if (!closing.signal.aborted) opening.then((store) => store.close()).catch(() => {});
      closing.abort();
      useOpenStore.setState({ opened: null, isBroken: false });
    };
  }, [userId]);
  return null;
}
