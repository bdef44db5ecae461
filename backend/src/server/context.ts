import type { FastifyBaseLogger } from 'fastify';
import type { Reader } from '../db/tables';
import type { Writer } from '../db/writer';
import type { Integrations } from '../integrations';
import type { Settings } from '../settings';

export interface Context {
  /** For reads outside a GET handler, which is handed its own. It throws inside `writer.run`. */
  read<T>(work: (db: Reader, now: number) => Promise<T>): Promise<T>;
  writer: Writer;
  clock(): number;
  settings: Settings;
  /** The base of shared links, with no trailing slash. */
  publicUrl(): string;
  demo: boolean;
  integrations: Integrations;
  log: FastifyBaseLogger;
}

export interface Job {
  name: string;
  everyMs: number;
  /** Must be safe to run at once in several processes. A long run ends early on `stopping`. */
  run(context: Context, stopping?: AbortSignal): Promise<void>;
}
