import { AsyncLocalStorage } from 'node:async_hooks';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '@fitness/contract';
import type { Database } from './database';
import type { Transaction } from './tables';

/** The longest that a batch waits while more of its commands keep arriving. */
const LINGER_MS = 10;
/** A request on a new connection takes a few turns of the event loop to get here. Idle, they take microseconds. */
const QUIET_TURNS = 8;
/** So many commands share a transaction's own cost well enough. */
const WORTH_STARTING = 32;
/** The least time between two transactions for visitors. */
const VISITOR_INTERVAL_MS = 100;

/** Decides many commands in one transaction. A `HttpError` in the result fails its command alone. */
export interface Batch<Command, Result> {
  (
    trx: Transaction,
    commands: Command[],
    now: number,
    clock: () => number,
  ): Promise<(Result | HttpError)[]>;
  /**
   * It is started before the lock is held, which saves a round trip. `now` is then early, so it
   * decides by the `clock` once its first read has returned.
   */
  readsAhead?: true;
}

type Work<T> = (trx: Transaction, now: number) => Promise<T>;

interface WriterLimits {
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
  /** The same for `run` alone, and so not for members' bookings. */
  runs = 0;

  private readonly database: Database;
  private readonly clock: () => number;
  private readonly limits: WriterLimits;
  private readonly inRun = new AsyncLocalStorage<true>();
  private queue: Waiting[] = [];
  private running: Promise<void> | undefined;
  private visitorQueue: Waiting[] = [];
  private runningVisitors: Promise<void> | undefined;

  constructor(database: Database, clock: () => number, limits: WriterLimits) {
    this.database = database;
    this.clock = clock;
    this.limits = limits;
  }

  /** Runs `work` in a transaction of its own. If it throws, nothing is written. */
  run<T>(work: Work<T>): Promise<T> {
    const alone: Batch<Work<T>, T> = (trx, works, now) => this.runEach(trx, works, now);
    return this.submit(alone, work).finally(() => {
      this.runs += 1;
    });
  }

  /** Inside `run`, any query but through `trx` would wait for ever, or miss what `trx` has written. */
  refuseReentry(call: string): void {
    if (this.inRun.getStore()) throw new Error(`${call} was called inside writer.run. Use its trx`);
  }

  /** Shares a transaction with the other commands now waiting for the same `batch`. */
  submit<Command, Result>(batch: Batch<Command, Result>, command: Command): Promise<Result> {
    const result = this.enqueue(this.queue, batch, command);
    this.running ??= this.drain();
    return result;
  }

  /** The same for what anyone may send unsigned: a flood of it neither fills nor slows the queue. */
  submitForVisitor<Command, Result>(
    batch: Batch<Command, Result>,
    command: Command,
  ): Promise<Result> {
    const result = this.enqueue(this.visitorQueue, batch, command);
    this.runningVisitors ??= this.drainVisitors();
    return result;
  }

  /** As `run`, in a transaction that visitors share. If `work` throws, the others are run again. */
  runForVisitor<T>(work: Work<T>): Promise<T> {
    return this.submitForVisitor(this.runEach as Batch<Work<T>, T>, work);
  }

  async idle(): Promise<void> {
    await this.runningVisitors;
    await this.running;
  }

  private readonly runEach = async <T>(
    trx: Transaction,
    works: Work<T>[],
    now: number,
  ): Promise<T[]> => {
    try {
      const results: T[] = [];
      for (const work of works) results.push(await this.inRun.run(true, work, trx, now));
      return results;
    } finally {
      // While it is enabled, every promise of the process pays for it.
      this.inRun.disable();
    }
  };

  private enqueue<Command, Result>(
    queue: Waiting[],
    batch: Batch<Command, Result>,
    command: Command,
  ): Promise<Result> {
    this.refuseReentry('The writer');
    if (queue.length >= this.limits.queueSize) return Promise.reject(new HttpError('unavailable'));
    return new Promise((resolve, reject) =>
      queue.push({ batch, command, resolve, reject } as Waiting),
    );
  }

  private async drainVisitors(): Promise<void> {
    do {
      this.queue.push(...this.visitorQueue.splice(0, this.limits.batchSize));
      this.running ??= this.drain();
      await sleep(VISITOR_INTERVAL_MS);
    } while (this.visitorQueue.length > 0);
    this.runningVisitors = undefined;
  }

  private async drain(): Promise<void> {
    let responding = 0;
    do {
      if (!this.overlaps || this.queue.length < WORTH_STARTING) {
        await this.linger();
        responding = 0;
      }
      const group = this.take(this.batchLimit(responding));
      await this.commit(group);
      responding = group.length;
    } while (this.queue.length > 0);
    this.running = undefined;
  }

  /** PostgreSQL can work on the next batch while this process serves another's requests. */
  private get overlaps(): boolean {
    return this.database.engine.pipelines && !!this.queue[0]?.batch.readsAhead;
  }

  /** Where they overlap, a batch takes half of the commands in hand, so that neither side idles. */
  private batchLimit(responding: number): number {
    const { batchSize } = this.limits;
    if (!this.overlaps) return batchSize;
    return Math.min(batchSize, Math.max(2 * WORTH_STARTING, (this.queue.length + responding) / 2));
  }

  /** Lets earlier responses leave, and the requests that are already arriving join the queue. */
  private async linger(): Promise<void> {
    const deadline = performance.now() + LINGER_MS;
    let quietTurns = 0;
    do {
      const before = this.queue.length;
      await nextTurn();
      quietTurns = this.queue.length > before ? 0 : quietTurns + 1;
    } while (
      quietTurns < QUIET_TURNS &&
      this.queue.length < this.limits.batchSize &&
      performance.now() < deadline
    );
  }

  private take(limit: number): Waiting[] {
    const taken: Waiting[] = [];
    const left: Waiting[] = [];
    for (const waiting of this.queue) {
      const fits = waiting.batch === this.queue[0]?.batch && taken.length < limit;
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
      const results = await this.database.pipelinedTransaction(async (trx, locked) => {
        if (!first.batch.readsAhead) await locked;
        return first.batch(trx, commands, this.clock(), this.clock);
      });
      this.commits += 1;
      const respond = (): void =>
        group.forEach(({ resolve, reject }, index) => {
          const result = results[index];
          (result instanceof HttpError ? reject : resolve)(result);
        });
      // The next batch's statements go out first, and run while these responses are written.
      if (this.overlaps) setImmediate(respond);
      else respond();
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
