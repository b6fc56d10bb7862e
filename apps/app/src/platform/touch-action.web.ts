/** The rules are in web/page.css. */
export function touchAction(allowed: 'pan-y' | 'none'): object {
  return { dataSet: { touch: allowed } };
}
