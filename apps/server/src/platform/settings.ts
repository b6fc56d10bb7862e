import { resolve } from 'node:path';
import * as z from 'zod';

const toggle = z.stringbool({ error: 'use "on" ou "off"' });
const address = z.url({ protocol: /^https?$/, error: 'use um endereço http(s)' });
const addressOrOff = z.union(
  [z.string().toLowerCase().pipe(z.literal('off')), address],
  'use um endereço http(s) ou "off"',
);
const PORT_ERROR = 'use um número de 0 a 65535';
const port = z.coerce.number(PORT_ERROR).int(PORT_ERROR).min(0, PORT_ERROR).max(65535, PORT_ERROR);

const environmentSchema = z.object({
  PORT: port.default(3000),
  METRICS_PORT: port.optional(),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address.transform((url) => new URL(url).origin).optional(),
  DATA_DIR: z
    .string()
    .transform((path) => resolve(path))
    .prefault('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'use um endereço postgres://' }).optional(),
  /** The address of a bucket. Without it, media are files in DATA_DIR. */
  S3_URL: address.optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'use debug, info, warn, error ou silent')
    .default('info'),
  RATE_LIMITS: toggle.default(true),
  /** Addresses or ranges, comma separated, whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: z.string().optional(),

  CATALOG_SYNC: toggle.default(true),
  OFFLINE_DATABASE_URL: address.default(
    'https://github.com/cedya77/anime-offline-database/releases/download/latest/anime-offline-database.jsonl',
  ),
  BANGUMI_DATA_URL: address.default('https://unpkg.com/bangumi-data@0.3/dist/data.json'),
  MYDUBLIST_URL: address.default(
    'https://raw.githubusercontent.com/Joelis57/MyDubList/main/dubs/confidence/normal/dubbed_portuguese.json',
  ),
  ANN_URL: addressOrOff.default('https://cdn.animenewsnetwork.com/encyclopedia/api.xml'),
  TMDB_URL: address.default('https://api.themoviedb.org/3'),
  TMDB_KEY: z.string().optional(),

  /** Comma separated, the web client first. Without any, Google sign-in is off. */
  GOOGLE_CLIENT_IDS: z
    .string()
    .default('')
    .transform((ids) => ids.split(/[\s,]+/).filter(Boolean)),
  GOOGLE_KEYS_URL: address.default('https://www.googleapis.com/oauth2/v3/certs'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'use um endereço smtp:// ou smtps://' }).optional(),
  MAIL_FROM: z.string().optional(),
  SENTRY_DSN: address.optional(),
  /** Comma separated fingerprints of the keys that sign the Android app. */
  ANDROID_CERT_SHA256: z
    .string()
    .transform((all) =>
      all
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .optional(),
  APPLE_TEAM_ID: z.string().optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),

  ANILIST_URL: addressOrOff.default('https://graphql.anilist.co'),
});

export type Settings = z.output<typeof environmentSchema> & { PUBLIC_URL: string };

/** A mistake of the operator's, which the command line prints without a stack. */
export class OperatorError extends Error {}

export function localUrl(host: string, port: number): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(['Configuração inválida:', ...faults].join('\n'));
  }
  return { ...data, PUBLIC_URL: data.PUBLIC_URL ?? localUrl(data.HOST, data.PORT) };
}
