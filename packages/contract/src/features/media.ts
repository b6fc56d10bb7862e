import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { idParams } from '../schemas.ts';
import { meSchema } from './accounts.ts';

export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
export const IMAGE_SIDE = 512;

export const mediaErrors = defineErrors({
  notAnImage: { status: 400, message: 'Envie uma imagem JPEG, PNG, WebP ou GIF.' },
  imageDamaged: { status: 400, message: 'A imagem está incompleta ou danificada.' },
  tooManyPixels: { status: 413, message: 'A imagem passa do limite de 50 megapixels.' },
  quotaFull: {
    status: 409,
    message: 'Você chegou ao limite de 1.000 imagens. As que não estão em uso são apagadas em 7 dias.',
  },
  foreignImage: { status: 400, message: 'Use uma imagem que você enviou, ou uma capa do catálogo.' },
});

const MEDIA_PATH = /^\/media\/([\da-f-]{36})$/;

export const mediaUrlOf = (id: string): string => `/media/${id}`;
export const mediaIdOf = (url: string | null | undefined): string | undefined => MEDIA_PATH.exec(url ?? '')?.[1];
export const mediaUrlSchema = z.string().regex(MEDIA_PATH, mediaErrors.foreignImage.message);

export const mediaRoutes = defineRoutes({
  uploadImage: {
    method: 'POST',
    path: '/media',
    summary: 'Store an image: upright, without metadata, as WebP of at most 512 px',
    access: 'author',
    upload: true,
    maxBytes: MAX_IMAGE_BYTES,
    response: z.object({ url: z.string() }),
    errors: Object.values(mediaErrors),
    limit: { calls: 120, seconds: 600 },
  },
  getImage: {
    method: 'GET',
    path: '/media/:id',
    summary: 'A stored image',
    access: 'visitor',
    params: idParams,
    produces: 'image/webp',
  },
  setAvatar: {
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Set or remove the avatar',
    access: 'author',
    body: z.object({ url: mediaUrlSchema.nullable() }),
    response: meSchema,
    errors: [mediaErrors.foreignImage],
  },
});
