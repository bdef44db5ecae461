import { z } from 'zod';
import { endpoint } from './endpoint';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Say that the process is up, with no database work',
  access: 'public',
  response: z.object({ ok: z.literal(true) }),
});

export const serverConfig = z.object({
  /** A sample centre, with stand-ins for Apple, payment, push and health. */
  demo: z.boolean(),
  /** The base of shared links, with no trailing slash. If null, an app uses the address that it calls. */
  publicUrl: z.string().nullable(),
  /** The key that a browser subscribes to, or null while push to browsers is off. */
  webPushKey: z.string().nullable().default(null),
  signIn: z.object({ native: z.boolean(), web: z.boolean() }),
  payment: z.enum(['reception', 'gateway', 'test-cards']),
});
export type ServerConfig = z.infer<typeof serverConfig>;

export const getConfig = endpoint({
  method: 'GET',
  path: '/config',
  summary: 'Say which features this server has',
  access: 'public',
  response: serverConfig,
});
