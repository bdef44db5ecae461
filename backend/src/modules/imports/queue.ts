import type { ImportProgress } from '@fitness/contract';

export type Report = (stage: ImportProgress['stage'], done?: number) => void;

/** Runs this process's imports one at a time, since each holds a whole file in memory. */
export class ImportQueue {
  private readonly progress = new Map<string, ImportProgress>();
  private last: Promise<unknown> = Promise.resolve();

  progressOf(id: string): ImportProgress | null {
    return this.progress.get(id) ?? null;
  }

  run<T>(id: string | undefined, work: (report: Report) => Promise<T>): Promise<T> {
    const report: Report = (stage, done = 0) => void (id && this.progress.set(id, { stage, done }));
    report('waiting');
    const result = this.last.then(() => work(report)).finally(() => id && this.progress.delete(id));
    this.last = result.then(
      () => {},
      () => {},
    );
    return result;
  }
}
