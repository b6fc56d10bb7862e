let listener = (_state: object) => {};

export const device = ((globalThis as any).testDevice ??= {
  files: {} as Record<string, Map<string, string>>,
  keychain: new Map(),
  isFull: false,
  reminders: new Map(),
  tapReminder: (_notification: object) => {},
  adRequests: [] as object[],
  watchNetwork: (next) => (listener = next),
  setOnline: (isConnected: boolean) => listener({ isConnected, isInternetReachable: isConnected }),
});
