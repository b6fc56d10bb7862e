import { textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { idParams } from '../schemas.ts';

export const SPONSOR_LIMITS = { title: 40, text: 80, url: 500, count: 50 } as const;

export const adErrors = defineErrors({
  tooManySponsors: { status: 409, message: `Já há ${SPONSOR_LIMITS.count} banners. Remova um antes.` },
});

export const newSponsorSchema = z.object({
  title: textSchema({ max: SPONSOR_LIMITS.title }),
  text: textSchema({ max: SPONSOR_LIMITS.text }),
  url: textSchema({ max: SPONSOR_LIMITS.url }).pipe(
    z.url({ protocol: /^https$/, error: 'Use um endereço que comece com https://' }),
  ),
});

const sponsorSchema = z.object({ id: z.string(), title: z.string(), text: z.string(), url: z.string() });
export type Sponsor = z.infer<typeof sponsorSchema>;

export const adRoutes = defineRoutes({
  listSponsors: {
    method: 'GET',
    path: '/sponsors',
    summary: 'The sponsor banners, the same for everybody',
    access: 'visitor',
    response: z.object({ items: z.array(sponsorSchema) }),
  },
  addSponsor: {
    method: 'POST',
    path: '/sponsors',
    summary: 'Add a sponsor banner',
    access: 'staff',
    body: newSponsorSchema,
    response: sponsorSchema,
    errors: [adErrors.tooManySponsors],
  },
  removeSponsor: {
    method: 'DELETE',
    path: '/sponsors/:id',
    summary: 'Remove a sponsor banner',
    access: 'staff',
    params: idParams,
  },
});
