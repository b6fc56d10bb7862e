import { Linking } from 'react-native';
import { absoluteUrl } from '../api/client';
import { shareAddress } from '../platform/share';
import { showToast } from './toast';

/** Shares a page of the web app by its path. */
export function sharePage(title: string, path: string): void {
  const url = absoluteUrl(path);
  shareAddress(title, url).then(
    (outcome) => outcome === 'copied' && showToast('Link copiado'),
    () => showToast(`Copie o endereço: ${url}`),
  );
}

/** Opens the browser. Anything but http(s) is ignored, since addresses can come from what people wrote. */
export function openLink(url: string): void {
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(() => showToast('Não foi possível abrir o link.'));
}
