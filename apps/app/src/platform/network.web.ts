/** Calls back with the present state and with each change. */
export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  const report = (): void => onChange(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
}
