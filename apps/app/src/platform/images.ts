import { IMAGE_SIDE } from '@anime/contract';
import { launchImageLibrary } from 'react-native-image-picker';

/** Shrunk and converted on the device, so that a camera's HEIC photo fits the server's limits. */
export async function pickImage(): Promise<Blob | 'denied' | null> {
  const options = {
    mediaType: 'photo',
    maxWidth: 2 * IMAGE_SIDE,
    maxHeight: 2 * IMAGE_SIDE,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  } as const;
  const { assets, errorCode } = await launchImageLibrary(options);
  if (errorCode) return 'denied';
  return assets?.[0]?.uri ? (await fetch(assets[0].uri)).blob() : null;
}
