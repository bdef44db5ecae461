import { HOUR } from '@fitness/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startJobs } from './jobs';

test.each([-HOUR, HOUR])('a job keeps its pace when the clock steps by %i ms', async (step) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const run = vi.fn(async () => {});
  const stop = startJobs([{ name: 'count', everyMs: 1000, run }], {});

  vi.setSystemTime(Date.now() + step);
  await vi.advanceTimersByTimeAsync(3000);
  await stop();
  await vi.advanceTimersByTimeAsync(3000);
  expect(run).toHaveBeenCalledTimes(4);
});
