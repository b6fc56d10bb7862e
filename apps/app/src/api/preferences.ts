import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '../platform/key-value';

export interface Preferences {
  theme: 'system' | 'dark' | 'light';
  /** Loads no covers. */
  savesData: boolean;
  /** Narrows both feeds. */
  showsFollowedOnly: boolean;
  remindsOfEpisodes: boolean;
  remindsOfPolls: boolean;
  wasOfferedReminders: boolean;
}

/** Choices that belong to the device, not the account. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      savesData: false,
      showsFollowedOnly: false,
      remindsOfEpisodes: false,
      remindsOfPolls: false,
      wasOfferedReminders: false,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => keyValue),
    },
  ),
);
