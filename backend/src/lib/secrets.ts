import { hash, randomBytes } from 'node:crypto';

export const MEMBER_PREFIX = 'fbm_';
export const STAFF_PREFIX = 'fbs_';

export function sha256(data: string | Uint8Array): string {
  return hash('sha256', data);
}

/** A bearer secret. Only its `sha256` is ever stored. */
export function newSecret(prefix: string): string {
  return prefix + randomBytes(32).toString('base64url');
}
