import { api } from '../../api';
import { pickImage } from '../../platform/images';
import { showToast } from '../../ui';

export async function chooseImage(): Promise<Blob | null> {
  const image = await pickImage();
  if (image !== 'denied') return image;
  showToast('Sem acesso às suas fotos. Dá para seguir só com texto, ou liberar o acesso nos ajustes do aparelho.');
  return null;
}

export async function uploadImage(image: Blob): Promise<string> {
  return (await api.uploadImage({ body: image })).url;
}
