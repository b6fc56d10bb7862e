import { ApiError, commonErrors, credentialErrors } from '@anime/contract';
import { emailSchema } from '@anime/domain/accounts';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as z from 'zod';
import type { Context } from '../../platform/context.ts';

const claimsSchema = z.object({
  sub: z.string().regex(/^[\w-]{1,255}$/),
  email: emailSchema,
  email_verified: z.literal(true),
});

export type GoogleIdentity = z.infer<typeof claimsSchema>;

export function createGoogleVerifier({ settings, now }: Context): (idToken: string) => Promise<GoogleIdentity> {
  const keys = createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL));
  const rules = {
    issuer: ['accounts.google.com', 'https://accounts.google.com'],
    audience: settings.GOOGLE_CLIENT_IDS,
    algorithms: ['RS256'],
    requiredClaims: ['exp'],
  };

  return async (idToken) => {
    if (rules.audience.length === 0) throw new ApiError(credentialErrors.googleOff);
    const { payload } = await jwtVerify(idToken, keys, { ...rules, currentDate: new Date(now()) }).catch((error) => {
      const isOutage =
        !(error instanceof errors.JOSEError) ||
        error instanceof errors.JWKSTimeout ||
        error.code === errors.JOSEError.code;
      throw new ApiError(isOutage ? commonErrors.unavailable : credentialErrors.googleRefused);
    });
    const identity = claimsSchema.safeParse(payload).data;
    if (!identity) throw new ApiError(credentialErrors.googleRefused);
    return identity;
  };
}
