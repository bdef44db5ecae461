import { expect, test } from 'vitest';
import { pollDelay } from './poll-delay';

test.each([
  ['a quick response', 50, 0, 0.5, 4000],
  ['the least jitter', 50, 0, 0, 3000],
  ['the most jitter', 50, 0, 1, 5000],
  ['a slow response', 2000, 0, 0.5, 8000],
  ['a second fault', 50, 2, 0.5, 8000],
  ['a time-out', 10_000, 1, 0.5, 15_000],
])('the wait after %s', (_, tookMs, failures, random, expected) => {
  expect(pollDelay(tookMs, failures, random)).toBe(expected);
});
