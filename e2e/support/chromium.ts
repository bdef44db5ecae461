import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell opens a page in less time than the whole browser. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by `CHROMIUM`, or else the first on `PATH`. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROMIUM ?? onPath.find(existsSync);
}
