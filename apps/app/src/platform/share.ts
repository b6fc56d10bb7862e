import { Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareAddress(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title}\n${url}` });
  return 'shared';
}
