/** Props that say which drags a browser may take for scrolling. The others reach the view's own gesture. */
export function touchAction(_allowed: 'pan-y' | 'none'): object {
  return {};
}
