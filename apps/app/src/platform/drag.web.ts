import { useEffect, useEffectEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

export function isMouse({ nativeEvent }: GestureResponderEvent): boolean {
  return (nativeEvent as unknown as Event).type.startsWith('mouse');
}

/** A touch can be kept from scrolling only by a listener that was there before it began. */
export function useScrollHold(isHeld: () => boolean): void {
  const hold = useEffectEvent((event: Event) => isHeld() && event.cancelable && event.preventDefault());
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['touchmove', 'contextmenu'])
      document.addEventListener(type, (event) => hold(event), { passive: false, signal: listening.signal });
    return () => listening.abort();
  }, []);
}
