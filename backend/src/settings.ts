import { z } from 'zod';

const LOOPBACK = new Set(['localhost', '127.0.0.1', '[::1]']);

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an http(s) address',
  abort: true,
});

/** The address of a service that is trusted with secrets or keys. */
export const secureAddress = webAddress.refine((value) => {
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' || LOOPBACK.has(hostname);
}, 'must be https; plain http is accepted for loopback only');

const list = z
  .string()
  .transform((value) => value.split(',').flatMap((item) => item.trim() || []))
  .default([]);

function whole(min: number, max: number, fallback: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error).default(fallback);
}

const schema = z.object({
  PORT: whole(0, 65_535, 8080),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^(file:.|postgres(ql)?:\/\/)/, 'must be file:PATH or postgres://…')
    .optional(),
  PUBLIC_URL: webAddress.transform((value) => value.replace(/\/+$/, '')).optional(),
  TRUSTED_PROXIES: list,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  WRITE_BATCH_SIZE: whole(1, 1000, 400),
  WRITE_QUEUE_SIZE: whole(1, 100_000, 20_000),

  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$/, 'must be the team ID, a dot and the bundle ID')
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a package name, such as ie.example.sport')
    .optional(),
  ANDROID_CERT_SHA256: list.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 pairs of hex digits, with colons'),
    ),
  ),

  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_URL: z
    .url({ protocol: /^https$/, error: 'must be an https address' })
    .default('https://api.push.apple.com'),
  APNS_CA_FILE: z.string().optional(),
  FCM_KEY_FILE: z.string().optional(),
  FCM_URL: secureAddress.default('https://fcm.googleapis.com'),
  WEB_PUSH_URL: secureAddress.optional(),

  APPLE_CLIENT_IDS: list,
  APPLE_JWKS_URL: secureAddress.default('https://appleid.apple.com/auth/keys'),
  APPLE_URL: secureAddress.default('https://appleid.apple.com'),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  APP_SCHEME: z
    .string()
    .regex(/^(?!https?$)[a-z][a-z\d+.-]*$/, 'must be the app’s own scheme, such as sportscentre')
    .default('sportscentre'),

  PAYMENT_GATEWAY: z.string().optional(),
});

export type Settings = z.infer<typeof schema>;

/** A setting that is empty counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const settings = schema.safeParse(Object.fromEntries(given));
  if (settings.success) return settings.data;
  throw new Error(
    settings.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}

export function databaseUrl(settings: Settings, kind: 'centre' | 'demo'): string {
  return settings.DATABASE_URL ?? `file:data/${kind}.sqlite`;
}
