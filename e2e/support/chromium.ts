import type { LaunchOptions } from '@playwright/test';
import { findProgram } from '../../backend/test/find-program';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by `CHROMIUM`, or else the first on `PATH`. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM ?? NAMES.map((name) => findProgram(name)).find(Boolean);
}

/** The headless shell, where it is installed, opens a page sooner. It shows no notifications. */
export function launchOptions(kind: 'shell' | 'whole'): LaunchOptions {
  const shell = kind === 'shell' && !process.env.CHROMIUM && findProgram('chromium-headless-shell');
  return { executablePath: shell || findChromium(), args: ['--disable-quic'] };
}
