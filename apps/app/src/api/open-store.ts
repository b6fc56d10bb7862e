import { create } from 'zustand';
import type { DeviceStore } from './device-store';

export interface OpenStore {
  store: DeviceStore;
  /** Aborts when the member signs out or their session ends. Nothing may be sent for them after that. */
  closing: AbortSignal;
}

/** The signed-in member's database on this device. It holds no RxDB itself, so importing it costs nothing. */
export const useOpenStore = create<{ opened: OpenStore | null; isBroken: boolean }>(() => ({
  opened: null,
  isBroken: false,
}));
