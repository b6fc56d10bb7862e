import { ApiError, IMAGE_SIDE, mediaErrors } from '@anime/contract';

const MAX_PIXELS = 50_000_000;
/** No SVG, which can name other files, and no HEIC, which this build cannot decode: phones convert it. */
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);

/** Upright, without metadata, as WebP. */
export async function normaliseImage(bytes: Buffer): Promise<Buffer> {
  // Loaded on first use, which keeps an idle server small.
  const { default: sharp } = await import('sharp');
  const header =
    bytes.length > 0 &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!header || !FORMATS.has(header.format)) throw new ApiError(mediaErrors.notAnImage);
  if (header.width * header.height > MAX_PIXELS) throw new ApiError(mediaErrors.tooManyPixels);
  return sharp(bytes, { failOn: 'truncated' })
    .autoOrient()
    .resize(IMAGE_SIDE, IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(() => Promise.reject(new ApiError(mediaErrors.imageDamaged)));
}
