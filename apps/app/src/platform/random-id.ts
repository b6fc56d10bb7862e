/** A UUID that tells devices and edits apart. It is no secret: Hermes has no `crypto` to make one. */
export function randomId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}
