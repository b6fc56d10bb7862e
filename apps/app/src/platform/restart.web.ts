/** Loads the page anew, since a script that failed to arrive is not asked for again. */
export function restartApp(_remount: () => void): void {
  location.assign('/');
}
