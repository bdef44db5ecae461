import { findProgram } from '../../backend/test/find-program';

const WHOLE_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by `CHROMIUM`, or else the first on `PATH`. */
export function findChromium(names: string[] = WHOLE_BROWSERS): string | undefined {
  return process.env.CHROMIUM ?? names.map((name) => findProgram(name)).find(Boolean);
}

/** The same for tests. The headless shell opens a page in less time than the whole browser. */
export function findTestChromium(): string | undefined {
  return findChromium(['chromium-headless-shell', ...WHOLE_BROWSERS]);
}
