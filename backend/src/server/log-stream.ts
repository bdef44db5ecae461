import { write } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { codeOf } from '../db/engine';

const MOST_WAITING = 1_000_000;
const GATHER_MS = 20;
const writeBytes = promisify(write);

/**
 * Writes log lines in the background, and drops those that cannot be written. Pino's own
 * destination retries for ever, so a full disk would stop the server.
 */
export class LogStream {
  private readonly fd: number;
  private waiting = '';
  private flushing: Promise<void> | undefined;

  constructor(fd: number) {
    this.fd = fd;
  }

  write(line: string): void {
    if (this.waiting.length < MOST_WAITING) this.waiting += line;
    this.flushing ??= this.flush();
  }

  async idle(): Promise<void> {
    await this.flushing;
  }

  private async flush(): Promise<void> {
    while (this.waiting) {
      await sleep(GATHER_MS);
      let bytes = Buffer.from(this.waiting);
      this.waiting = '';
      while (bytes.length > 0) {
        try {
          bytes = bytes.subarray((await writeBytes(this.fd, bytes)).bytesWritten);
        } catch (error) {
          // A pipe whose reader is behind has room again soon.
          if (codeOf(error) !== 'EAGAIN') break;
          await sleep(GATHER_MS);
        }
      }
    }
    this.flushing = undefined;
  }
}
