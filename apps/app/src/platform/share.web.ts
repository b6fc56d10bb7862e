/** Opens the system's share sheet or, where the browser has none, copies the address. */
export async function shareAddress(title: string, url: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) return navigator.clipboard.writeText(url).then(() => 'copied');
  // It rejects when the person closes the sheet.
  await navigator.share({ title, url }).catch(() => {});
  return 'shared';
}
