import type { GestureResponderEvent } from 'react-native';

export function isMouse(_event: GestureResponderEvent): boolean {
  return false;
}

/** Keeps a browser from scrolling under a finger that is dragging. A phone's scroll view is told by its own prop. */
export function useScrollHold(_isHeld: () => boolean): void {}
