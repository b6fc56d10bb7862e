import { IMAGE_SIDE } from '@anime/contract';
import { pickFile } from './files.web';

/** Shrunk and converted in the browser, so that a camera photo fits the server's limits. */
export async function pickImage(): Promise<Blob | 'denied' | null> {
  const file = await pickFile('image/*');
  // What the browser cannot read goes as it is, for the server to say what is wrong with it.
  const bitmap = file && (await createImageBitmap(file).catch(() => null));
  if (!bitmap) return file;
  const scale = Math.min(1, (2 * IMAGE_SIDE) / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/png' });
}
