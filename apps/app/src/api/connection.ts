import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchNetwork } from '../platform/network';

export const useConnection = create(() => ({ isOnline: true, isInForeground: true }));

export function useOnline(): boolean {
  return useConnection((connection) => connection.isOnline);
}

export function startConnectionWatching(): void {
  useConnection.subscribe(({ isOnline, isInForeground }) => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isInForeground);
  });
  watchNetwork((isOnline) => useConnection.setState({ isOnline }));
  AppState.addEventListener('change', (state) => useConnection.setState({ isInForeground: state !== 'background' }));
}
