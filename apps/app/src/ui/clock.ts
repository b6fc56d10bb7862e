import { MINUTE } from '@anime/domain/time';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** The time, to the minute, for countdowns and "há 5 min". One timer serves every component. */
export const useNow = create(() => Date.now());

export function keepTime(): () => void {
  const tick = (): void => useNow.setState(Date.now(), true);
  const [timer, returning] = [setInterval(tick, MINUTE), AppState.addEventListener('change', tick)];
  return () => {
    clearInterval(timer);
    returning?.remove();
  };
}
