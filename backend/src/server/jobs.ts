import { createTask } from 'node-cron';
import type { Context, Job } from './context';

/** Runs each job now and then on its schedule, never overlapping itself. Returns how to stop. */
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

  const tasks = jobs.map((job) => createTask(job.schedule, () => start(job)));
  for (const task of tasks) task.start();
  jobs.forEach(start);

  return async () => {
    stopping.abort();
    for (const task of tasks) await task.destroy();
    await Promise.all(running.values());
  };
}
