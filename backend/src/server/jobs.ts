import type { Context, Job } from './context';

/**
 * Runs each job now and then at its interval, never overlapping itself. Timers are monotonic, so a
 * step of the wall clock neither pauses nor floods them. Returns how to stop.
 */
export function startJobs(jobs: Job[], context: Context): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();
  const stopping = new AbortController();
  const start = (job: Job): void => {
    if (running.has(job)) return;
    const run = job
      .run(context, stopping.signal)
      .catch((error: Error) => context.log.error({ stack: error.stack }, `failed to ${job.name}`))
      .finally(() => running.delete(job));
    running.set(job, run);
  };

  const timers = jobs.map((job) => setInterval(start, job.everyMs, job));
  jobs.forEach(start);

  return async () => {
    stopping.abort();
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
