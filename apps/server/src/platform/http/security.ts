import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings.ts';

/** Covers are linked, never stored. */
const COVER_HOSTS = ['https://cdn.myanimelist.net'];

export function securityHeaders(settings: Settings): FastifyHelmetOptions {
  const google = (path: string): string[] =>
    settings.GOOGLE_CLIENT_IDS.length > 0 ? [`https://accounts.google.com/gsi/${path}`] : [];
  const sentry = settings.SENTRY_DSN ? [new URL(settings.SENTRY_DSN).origin] : [];
  return {
    // Google's sign-in window has to answer this page, and to know its origin.
    ...(google('').length > 0 && {
      crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
      referrerPolicy: { policy: 'strict-origin' },
    }),
    strictTransportSecurity: settings.PUBLIC_URL.startsWith('https:'),
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'", ...google('client')],
        // react-native-web and the navigator write their own style elements.
        styleSrc: ["'self'", "'unsafe-inline'", ...google('style')],
        imgSrc: ["'self'", 'data:', 'blob:', ...COVER_HOSTS],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", ...google(''), ...sentry],
        frameSrc: google('').length > 0 ? google('') : ["'none'"],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}
