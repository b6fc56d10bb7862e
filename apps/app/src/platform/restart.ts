/** Starts over at Home. */
export function restartApp(remount: () => void): void {
  remount();
}
