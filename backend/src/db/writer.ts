import { AsyncLocalStorage } from 'node:async_hooks';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HttpError } from '@fitness/contract';
import type { Database } from './database';
import type { Transaction } from './tables';

/** Decides many commands in one transaction. A `HttpError` in the result fails its command alone. */
export type Batch<Command, Result> = (
  trx: Transaction,
  commands: Command[],
  now: number,
) => Promise<(Result | HttpError)[]>;

export interface WriterLimits {
  /** The most commands in one transaction. */
  batchSize: number;
  /** The most that may wait; one more is answered 503. */
  queueSize: number;
}

interface Waiting {
  batch: Batch<unknown, unknown>;
  command: unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** The queue that every write of this process goes through. It answers only after the commit. */
export class Writer {
  /** Rises with each commit, so that a cache can tell that it is behind. */
  commits = 0;

  private readonly database: Database;
  private readonly clock: () => number;
  private readonly limits: WriterLimits;
  private readonly inRun = new AsyncLocalStorage<true>();
  private queue: Waiting[] = [];
  private running: Promise<void> | undefined;

  constructor(database: Database, clock: () => number, limits: WriterLimits) {
    this.database = database;
    this.clock = clock;
    this.limits = limits;
  }

  /** Runs `work` in a transaction of its own. If it throws, nothing is written. */
  run<T>(work: (trx: Transaction, now: number) => Promise<T>): Promise<T> {
    return this.submit(async (trx, _, now) => {
      try {
        return [await this.inRun.run(true, work, trx, now)];
      } finally {
        // While it is enabled, every promise of the process pays for it.
        this.inRun.disable();
      }
    }, undefined);
  }

  /** Inside `run`, any query but through `trx` would wait for ever, or miss what `trx` has written. */
  refuseReentry(call: string): void {
    if (this.inRun.getStore()) throw new Error(`${call} was called inside writer.run. Use its trx`);
  }

  /** Shares a transaction with the other commands now waiting for the same `batch`. */
  submit<Command, Result>(batch: Batch<Command, Result>, command: Command): Promise<Result> {
    this.refuseReentry('The writer');
    if (this.queue.length >= this.limits.queueSize) {
      return Promise.reject(new HttpError('unavailable'));
    }
    return new Promise((resolve, reject) => {
      this.queue.push({ batch, command, resolve, reject } as Waiting);
      this.running ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.running;
  }

  private async drain(): Promise<void> {
    do {
      // Lets the requests already read from their sockets join, and earlier answers leave.
      await nextTurn();
      await this.commit(this.take());
    } while (this.queue.length > 0);
    this.running = undefined;
  }

  private take(): Waiting[] {
    const taken: Waiting[] = [];
    const left: Waiting[] = [];
    for (const waiting of this.queue) {
      const fits = waiting.batch === this.queue[0]?.batch && taken.length < this.limits.batchSize;
      (fits ? taken : left).push(waiting);
    }
    this.queue = left;
    return taken;
  }

  private async commit(group: Waiting[]): Promise<void> {
    const [first] = group;
    if (!first) return;
    const commands = group.map(({ command }) => command);
    try {
      const results = await this.database.transaction((trx) =>
        first.batch(trx, commands, this.clock()),
      );
      this.commits += 1;
      group.forEach(({ resolve, reject }, index) => {
        const result = results[index];
        (result instanceof HttpError ? reject : resolve)(result);
      });
    } catch (error) {
      if (this.database.engine.isOutage(error)) {
        // Each would only wait its own turn to fail. A commit in doubt must not be run again.
        for (const { reject } of [...group, ...this.queue.splice(0)]) reject(error);
      } else if (group.length === 1) {
        first.reject(error);
      } else {
        for (const waiting of group) await this.commit([waiting]);
      }
    }
  }
}
