import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'preferences' });

export const keyValue = {
  getItem: (key: string): string | null => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string): void => mmkv.set(key, value),
  removeItem: (key: string): void => void mmkv.remove(key),
};
